import AppText from './AppText'

export default function Caption(props) {
  return <AppText size='small' tone='muted' {...props} />
}
