import { Modal, ScrollView, View } from 'react-native'
import { useText } from '../hooks/useText'
import AppText from './AppText'
import Button from './Button'
import Surface from './Surface'
import Wrap from './Wrap'

/** Asks before something is lost for good. It shows while rendered, and either answer closes it. */
export default function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  const { t } = useText()

  function confirm() {
    onClose()
    onConfirm()
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        className='bg-scrim'
        contentContainerClassName='grow items-center justify-center px-5 py-16'
      >
        <View className='w-full max-w-[400px]'>
          <Surface title={title}>
            <AppText tone='muted'>{text}</AppText>
            <Wrap>
              <Button label={cancelLabel ?? t('cancel')} onPress={onClose} />
              <Button kind='danger' label={confirmLabel ?? t('delete')} onPress={confirm} />
            </Wrap>
          </Surface>
        </View>
      </ScrollView>
    </Modal>
  )
}
