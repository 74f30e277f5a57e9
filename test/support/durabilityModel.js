/**
 * The model of the fault test: which items must, and must not, be in storage.
 * An item is a path such as `/<site>` or `/<site>/log/<row>`. Operations overlap, so they are
 * ordered by when they started, and only an acknowledged one creates an obligation.
 */
export function createDurabilityModel() {
  const operations = []
  const isUnder = (item, path) => `${item}/`.startsWith(`${path}/`)

  const affectsItem = ({ type, paths }, item) =>
    type === 'save' ? paths.includes(item) : paths.some((path) => isUnder(item, path))

  /** True if an operation of `type` was acknowledged and no opposite one has started since. */
  function isGuaranteed(type, item) {
    const history = operations.filter((operation) => affectsItem(operation, item))
    const lastOppositeIndex = history.findLastIndex((operation) => operation.type !== type)
    return history.slice(lastOppositeIndex + 1).some(({ acknowledged }) => acknowledged)
  }

  return {
    /** `type` is 'save' or 'delete'. The caller sets `acknowledged` once the app reports success. */
    startOperation(type, paths) {
      const operation = { type, paths, acknowledged: false }
      operations.push(operation)
      return operation
    },

    findLostItems: (storedItems) =>
      operations
        .flatMap(({ paths }) => paths)
        .filter((item) => isGuaranteed('save', item) && !storedItems.includes(item)),

    findUndeletedItems: (storedItems) => storedItems.filter((item) => isGuaranteed('delete', item)),
  }
}
