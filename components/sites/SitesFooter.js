import { View } from 'react-native'
import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import IconControl from '../IconControl'
import Wrap from '../Wrap'

export default function SitesFooter({ siteCount, matchIds }) {
  const { t } = useText()
  const hasMatches = matchIds.length > 0
  const compareLink = useScreenLink('Compare', { siteIds: matchIds })
  const batchLink = useScreenLink('CalculateAll')
  const addLink = useScreenLink('SiteForm')
  return (
    <View className='flex-row items-center gap-2'>
      <View className='flex-1'>
        {siteCount > 1 && (
          <Wrap>
            <Button label={t('compare.title')} disabled={!hasMatches} {...compareLink} />
            <Button label={t('batch.title')} {...batchLink} />
          </Wrap>
        )}
      </View>
      <IconControl
        icon='add'
        tone='screen'
        className='h-14 w-14 bg-go'
        label={t('sites.add')}
        {...addLink}
      />
    </View>
  )
}
