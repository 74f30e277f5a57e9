import { validateInstruments } from './instruments'
import { validateReplies } from './replies'
import { validateYieldModel } from './yieldModel'

// Each validator returns `{ name, value, limit }` checks. A check passes when value <= limit.

async function runValidation(dataDirectory) {
  if (!dataDirectory) throw new Error('Missing argument. Usage: npm run validate -- DATA_DIRECTORY')
  const checks = [
    ...(await validateReplies(`${dataDirectory}/pvgis`)),
    ...validateYieldModel(`${dataDirectory}/pvgis`),
    ...(await validateInstruments(`${dataDirectory}/sensors/recordings`)),
  ]
  const isPassing = ({ value, limit }) => value <= limit
  for (const check of checks) {
    console.log(
      `${isPassing(check) ? 'ok  ' : 'FAIL'} ${check.name}: ${Number(check.value.toFixed(3))} (limit ${check.limit})`
    )
  }
  const passedCount = checks.filter(isPassing).length
  console.log(`${passedCount} passed, ${checks.length - passedCount} failed`)
  process.exitCode = passedCount === checks.length ? 0 : 1
}

runValidation(process.argv[2])
