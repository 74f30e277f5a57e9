import { useApp } from '../../hooks/useApp'
import { polar } from './geometry'
import Lettering from './Lettering'

export default function CompassLetters({ radius, ...props }) {
  const { format } = useApp()
  return [0, 90, 180, 270].map((deg) => (
    <Lettering key={deg} at={polar(deg, radius)} {...props}>
      {format.point(deg)}
    </Lettering>
  ))
}
