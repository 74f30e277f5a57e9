import { useText } from '../../hooks/useText'
import Notice from '../Notice'

const QUOTED_LENGTH = 70

export default function TableProblem({ problem }) {
  const { t, format } = useText()
  const { row, column, text } = problem
  const cause = format.problem(problem)
  if (!row) return <Notice kind='error' text={cause} />
  const where = [t('import.row', { row }), column, text?.slice(0, QUOTED_LENGTH)].filter(Boolean)
  return <Notice kind='error' text={where.join(' · ')} hint={cause} />
}
