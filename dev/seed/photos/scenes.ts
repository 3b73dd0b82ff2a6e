import range from 'lodash/range'
import sharp from 'sharp'

const DEFINITIONS = `
  <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#8d9499"/><stop offset="1" stop-color="#c4c6c2"/></linearGradient>
  <linearGradient id="floor" x2="0" y2="1"><stop stop-color="#75736e"/><stop offset="1" stop-color="#a09c94"/></linearGradient>
  <linearGradient id="steel" x2="1" y2="1"><stop stop-color="#d5dadd"/><stop offset=".5" stop-color="#9aa3a9"/><stop offset="1" stop-color="#c3c9cd"/></linearGradient>
  <linearGradient id="drum"><stop stop-color="#12305c"/><stop offset=".3" stop-color="#3a76c4"/><stop offset=".6" stop-color="#2559a0"/><stop offset="1" stop-color="#0e2547"/></linearGradient>
  <radialGradient id="liquid" cx=".38" cy=".35"><stop stop-color="#9db86f"/><stop offset="1" stop-color="#3d5a38"/></radialGradient>
  <radialGradient id="vignette" r=".8"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></radialGradient>
  <filter id="blur" x="-30%" y="-60%" width="160%" height="220%"><feGaussianBlur stdDeviation="9"/></filter>`

function drawWasteLabel(transform: string, contents = 'Nickel rinse water', startDate = ''): string {
  const rows = [
    ['Contents', contents],
    ['Hazard', 'Toxic, liquid'],
    ['Start date', startDate]
  ]
  return `<g transform="${transform}">
    <rect width="400" height="340" rx="8" fill="#f2cf35"/>
    <rect x="12" y="12" width="376" height="316" fill="none" stroke="#b8281e" stroke-width="9" stroke-dasharray="22 12"/>
    <g fill="#b8281e" font-size="44" font-weight="700" text-anchor="middle"><text x="200" y="82">HAZARDOUS</text><text x="200" y="130">WASTE</text></g>
    ${rows.map(([label, value], index) => `<g transform="translate(36 ${190 + index * 50})"><text font-size="18">${label}</text><path d="M100 5H328" stroke="#222"/><text x="108" font-size="21" font-style="italic" fill="#1c2f6b">${value}</text></g>`).join('')}
  </g>`
}

function drawDrum(x: number, y: number, isOpen: boolean): string {
  return `<g transform="translate(${x} ${y})">
    <ellipse cx="105" cy="268" rx="112" ry="26" opacity=".5" filter="url(#blur)"/>
    <path d="M0 0V255a90 26 0 0 0 180 0V0z" fill="url(#drum)"/>
    <path d="M-2 85a92 26 0 0 0 184 0M-2 175a92 26 0 0 0 184 0" fill="none" stroke="#10294f" stroke-width="6"/>
    <ellipse cx="90" rx="90" ry="26" fill="${isOpen ? '#0b1a30' : '#3a6fb5'}" stroke="#8fa9cc" stroke-width="5"/>
    ${isOpen ? '<ellipse cx="90" cy="5" rx="80" ry="18" fill="url(#liquid)"/>' : '<ellipse cx="135" rx="13" ry="5" fill="#d8dde3"/>'}
    ${drawWasteLabel('translate(52 122) scale(.19)')}
  </g>`
}

function drawDrumCloseUp(contents: string, startDate: string): string {
  return `<rect width="800" height="600" fill="url(#floor)"/><rect x="50" width="700" height="600" fill="url(#drum)"/>
    <path d="M46 40q354 70 708 0M46 530q354 70 708 0" fill="none" stroke="#10294f" stroke-width="20"/>
    ${drawWasteLabel('translate(178 140) rotate(-2) scale(1.1)', contents, startDate)}`
}

const SCENES = {
  openDrums: `<rect width="800" height="600" fill="url(#wall)"/>
    ${range(7)
      .map(
        row =>
          `<path d="M0 ${row * 56}H800" stroke="#70767a" opacity=".5"/><path d="M${(row % 2) * 60} ${row * 56 + 28}H800" stroke="#70767a" stroke-width="56" stroke-dasharray="1.5 118.5" opacity=".5"/>`
      )
      .join('')}
    <path d="M0 62H690V390" fill="none" stroke="#dfe2e0" stroke-width="18" stroke-linejoin="round"/>
    <rect x="90" y="100" width="130" height="52" rx="4" fill="#f4f4f0"/><text x="155" y="136" font-size="28" font-weight="700" text-anchor="middle">LINE 2</text>
    <rect y="390" width="800" height="210" fill="url(#floor)"/><path d="M0 585L800 545" stroke="#dcb92f" stroke-width="14"/>
    <ellipse cx="400" cy="530" rx="130" ry="18" fill="#4d5c40" opacity=".6" filter="url(#blur)"/>
    ${drawDrum(540, 190, false)}${drawDrum(110, 225, true)}${drawDrum(325, 240, true)}`,
  drumOpening: `<rect width="800" height="600" fill="url(#floor)"/>
    <path d="M110 270L150 620H650L690 270z" fill="url(#drum)"/>
    <ellipse cx="400" cy="270" rx="290" ry="200" fill="#0b1a30" stroke="#7f9cc6" stroke-width="18"/>
    <ellipse cx="400" cy="292" rx="262" ry="166" fill="url(#liquid)"/>
    <path d="M260 220l150-28 14 24-150 30z" fill="#fff" opacity=".55" filter="url(#blur)"/>
    ${range(14)
      .map(
        index =>
          `<circle cx="${470 + 110 * Math.sin(index * 2.4)}" cy="${370 + 38 * Math.cos(index * 1.3)}" r="${4 + (index % 4) * 2}" fill="none" stroke="#d6e2b8" opacity=".6"/>`
      )
      .join('')}`,
  drumLabel: drawDrumCloseUp('Nickel rinse water', ''),
  completedDrumLabel: drawDrumCloseUp('Spent press solvent', '1st of the month'),
  thermometer: `<rect width="800" height="600" fill="url(#steel)"/>
    ${['#5f9e45', '#e0812c', '#e8e0bd']
      .map(
        (color, pan) => `<g transform="translate(${30 + pan * 250} 60)">
      <rect width="238" height="480" rx="22" fill="#59636a" stroke="#e6eaec" stroke-width="12"/>
      ${range(150)
        .map(
          index =>
            `<rect x="-26" y="-8" width="52" height="16" rx="7" fill="${color}" stroke="#0003" transform="translate(${40 + ((index * 61) % 158)} ${40 + ((index * 97) % 400)}) rotate(${index * 47})"/>`
        )
        .join('')}
    </g>`
      )
      .join('')}
    <g transform="rotate(-14 470 300)"><path d="M330 300H110" stroke="#e9edf0" stroke-width="8" stroke-linecap="round"/>
      <rect x="330" y="255" width="350" height="130" rx="44" opacity=".5" filter="url(#blur)"/>
      <rect x="320" y="235" width="350" height="130" rx="44" fill="#c9312a"/><rect x="385" y="258" width="230" height="84" rx="8" fill="#c9d4bd"/>
      <text x="500" y="320" font-size="54" font-weight="700" text-anchor="middle" fill="#20261d">48.2°F</text></g>`
}

export type SceneName = keyof typeof SCENES

/** Returns the scene as a 1200 × 900 JPEG. */
export function renderScene(sceneName: SceneName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600" font-family="sans-serif">
    <defs>${DEFINITIONS}</defs>${SCENES[sceneName]}<rect width="800" height="600" fill="url(#vignette)"/>
  </svg>`
  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}
