/** Something the user is told about. `reason` names its message, which `details` fill in. */
export class Failure extends Error {
  constructor(reason, details = {}) {
    super(reason)
    this.reason = reason
    this.details = details
  }
}
