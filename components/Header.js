import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import useLatestCallback from 'use-latest-callback'
import { useText } from '../hooks/useText'
import AppText from './AppText'
import Caption from './Caption'
import IconControl from './IconControl'

function BackButton() {
  const navigation = useNavigation()
  const { t } = useText()
  const goBack = useLatestCallback(() => navigation.goBack())
  return <IconControl icon='chevron-back' label={t('back')} onPress={goBack} />
}

/** `start` replaces the back button. */
export default function Header({ title, subtitle, start, actions }) {
  return (
    <View className='min-h-14 flex-row items-center px-1'>
      {start ?? <BackButton />}
      <View className='flex-1 pr-3'>
        {title && (
          <AppText size='title' role='heading' aria-level={1} numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <Caption numberOfLines={1} className='-mt-1 mb-1'>
            {subtitle}
          </Caption>
        )}
      </View>
      {actions}
    </View>
  )
}
