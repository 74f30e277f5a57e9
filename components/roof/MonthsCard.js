import { useText } from '../../hooks/useText'
import Surface from '../Surface'
import colors from '../colors.json'
import MonthBars from '../svg/MonthBars'
import Legend from './Legend'

export default function MonthsCard({ siteYield, roof }) {
  const { t, format } = useText()
  const roofKwh = siteYield.estimate(roof).monthlyKwh
  const bestKwh = siteYield.monthlyKwh(siteYield.best)
  const label = [Math.max(...roofKwh), Math.min(...roofKwh)]
    .map((kwh) => roofKwh.indexOf(kwh))
    .map((month) =>
      t('roof.month', {
        month: format.month(month),
        roof: format.kwh(roofKwh[month]),
        best: format.kwh(bestKwh[month]),
      })
    )
    .join(' ')
  return (
    <Surface title={t('roof.months')}>
      <MonthBars label={label} roofKwh={roofKwh} bestKwh={bestKwh} />
      <Legend
        items={[
          { text: t('roof.title'), color: colors.go },
          { text: t('roof.best'), color: colors.edge },
        ]}
      />
    </Surface>
  )
}
