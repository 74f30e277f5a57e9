import { createContext } from 'react'

/** A ref to the ScrollView of the enclosing Screen. */
export default createContext(null)
