import { memo } from 'react'
import { TextInput, View } from 'react-native'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useText } from '../../hooks/useText'
import { SITE_ORDERS } from '../../utils/siteOrder'
import Choice from '../Choice'
import colors from '../colors.json'
import Icon from '../Icon'
import IconControl from '../IconControl'

function SiteSearch({ query, onQuery, order }) {
  const { settings } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  return (
    <View className='gap-2'>
      <View className='justify-center'>
        <TextInput
          role='searchbox'
          aria-label={t('sites.search')}
          placeholder={t('sites.search')}
          placeholderTextColor={colors.muted}
          autoCorrect={false}
          enterKeyHint='search'
          keyboardAppearance='dark'
          value={query}
          onChangeText={onQuery}
          className='min-h-12 rounded-lg border border-edge bg-field pl-10 pr-12 text-[1rem] text-ink'
        />
        <View className='pointer-events-none absolute left-3'>
          <Icon name='search' tone='muted' size={20} />
        </View>
        {query !== '' && (
          <IconControl
            className='absolute right-0'
            icon='close'
            label={t('sites.clearSearch')}
            onPress={() => onQuery('')}
          />
        )}
      </View>
      {query === '' && (
        <Choice
          label={t('sites.sort')}
          options={Object.keys(SITE_ORDERS).map((value) => ({
            value,
            text: t(`sites.order.${value}`),
          }))}
          value={order}
          onChange={(value) => attempt(settings.set('siteOrder', value))}
        />
      )}
    </View>
  )
}

export default memo(SiteSearch)
