import colors from '../colors.json'
import { markup } from './markup'

const HAIRLINE = `1px solid ${colors.muted}`

export const REPORT_STYLE = markup`
  @page { size: A4; margin: 14mm }
  * { margin: 0; box-sizing: border-box }
  body { max-width: 182mm; margin: auto; overflow-wrap: anywhere; color: ${colors.screen};
    font: 10pt/1.35 -apple-system, Roboto, system-ui, sans-serif }
  @media screen { body { padding: 24px 0 } }
  header { display: flex; justify-content: space-between; padding-bottom: 4px;
    border-bottom: 3px solid ${colors.sun} }
  h1 { margin-top: 14px; font-size: 19pt; line-height: 1.2 }
  h2 { margin: 16px 0 6px; font-size: 11pt; break-after: avoid }
  small, footer, th { font-size: 8.5pt; color: ${colors.field} }
  footer { margin-top: 16px; break-inside: avoid }
  mark { padding: 0 4px; font-weight: bold; background: ${colors.caution} }
  .planes { display: flex; gap: 10px; margin-top: 14px }
  .plane { flex: 1; display: flex; align-items: center; gap: 6px; padding: 10px 12px;
    border: ${HAIRLINE}; border-radius: 8px }
  .plane div { flex: 1 }
  .plane b { display: block; font-size: 14pt; white-space: nowrap }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 4px 10px 4px 0; text-align: left; vertical-align: top; border-bottom: ${HAIRLINE} }
  td:first-child { white-space: nowrap }
  td small { display: block }
  svg { display: block; width: 100% }
  svg.small { flex: none; width: 64px }
  svg.swatch { display: inline; width: 10px; height: 10px; margin: 0 4px 0 12px }
  text { font-size: 11px; text-anchor: middle }
  .line { fill: none; stroke: ${colors.edge}; stroke-width: 1.5 }
  .panel { stroke: ${colors.goDeep}; stroke-width: 5; stroke-linecap: round }
  .wash { fill: ${colors.goPale} }
  .sun { fill: ${colors.sun} }
  .chosen { fill: ${colors.goDeep} }
`
