import { useTranslation } from 'react-i18next'
import { useApp } from './useApp'

export const useText = () => ({ t: useTranslation().t, format: useApp().format })
