const ignore = () => {}

/** Orders work on storage: tasks of one name in turn, and a task that runs alone after all before it. */
export function createWriteQueue() {
  const tails = new Map()
  let barrier = Promise.resolve()

  return {
    inTurn(name, task) {
      const run = Promise.all([barrier, tails.get(name)]).then(() => task())
      const tail = run.catch(ignore).then(() => tails.get(name) === tail && tails.delete(name))
      tails.set(name, tail)
      return run
    },

    alone(task) {
      const run = Promise.all([barrier, ...tails.values()]).then(() => task())
      barrier = run.then(ignore, ignore)
      return run
    },
  }
}
