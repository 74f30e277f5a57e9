import { useRecord } from '../hooks/useStored'

/** Hands a screen the record of its route's site. A deleted site's screen is blank as it slides away. */
export default function withRecord(SiteScreen) {
  return function WithRecord(props) {
    const record = useRecord(props.route.params.siteId)
    return record && <SiteScreen record={record} {...props} />
  }
}
