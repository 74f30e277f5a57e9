// Draws the icons from assets/emblem.json, and synthesises the two sounds.
const { writeFileSync } = require('node:fs')
const { WaveFile } = require('wavefile')
const { strokes, sun } = require('../../assets/emblem.json')
const colors = require('../../components/colors.json')
const { launchChromium } = require('../../test/support/chromium')

const SAMPLE_RATE = 22050

function writeSound(name, hertz, seconds, loudnessAt) {
  const length = Math.round(seconds * SAMPLE_RATE)
  const sampleAt = (_, index) =>
    24000 * loudnessAt(index / length) * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE)
  const wave = new WaveFile()
  wave.fromScratch(1, SAMPLE_RATE, '16', Int16Array.from({ length }, sampleAt))
  writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer())
}

async function writeIcon(page, name, margin, background) {
  const side = 100 + 2 * margin
  const paths = strokes.map(
    ({ d, color, width }) => `<path d="${d}" stroke="${colors[color]}" stroke-width="${width}"/>`
  )
  await page.setContent(`<body style="margin: 0; background: ${background}">
    <svg display="block" viewBox="${-margin} ${-margin} ${side} ${side}" fill="none" stroke-linecap="round">
      ${paths.join('')}<circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${colors.sun}"/>
    </svg>`)
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
}

async function main() {
  writeSound('beep', 880, 0.07, (share) => Math.sin(Math.PI * share))
  // A whole number of cycles, so that it loops without a click.
  writeSound('steady', 1320, 2, () => 0.6)

  const browser = await launchChromium()
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
  await writeIcon(page, 'icon', 14, colors.screen)
  await writeIcon(page, 'adaptive-icon', 40, 'transparent')
  await browser.close()
}

main()
