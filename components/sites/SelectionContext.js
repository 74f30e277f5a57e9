import { createContext } from 'react'

/** The Set of selected site ids, or null outside selection mode. A change does not render the list. */
export default createContext(null)
