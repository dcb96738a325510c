const ARTWORK_PALETTES = [
  ['#2B1B5A', '#E8618C', '#FFD08A'],
  ['#0B2F4A', '#2AA7B8', '#F4F1C9'],
  ['#3A1C32', '#E07A3F', '#FFE9A8'],
] as const;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

function createSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

function drawTree(x: number, scale: number): string {
  return `<g transform="translate(${x} 440) scale(${scale})">
    <rect x="-12" y="-130" width="24" height="130" rx="8" fill="#6B4F3A"/>
    <circle cx="-55" cy="-150" r="66" fill="#3F7D55"/><circle cx="55" cy="-155" r="70" fill="#35704B"/>
    <circle cy="-215" r="82" fill="#4C9163"/></g>`;
}

function drawHouse(x: number, wallColor: string): string {
  return `<g transform="translate(${x} 400)">
    <rect y="-130" width="190" height="130" fill="${wallColor}"/><path d="M-16-128 95-210 206-128z" fill="#7C5A55"/>
    ${repeatShape(3, (index) => `<rect x="${22 + index * 56}" y="-105" width="34" height="42" rx="4" fill="#FFF4D6"/>`)}</g>`;
}

const VISITOR = `<g transform="translate(660 720)">
  <path d="M-135 0v-170q0-105 135-105t135 105V0z" fill="#2F6FA8"/>
  <circle cy="-335" r="66" fill="#C98F6B"/><path d="M-68-345a68 68 0 0 1 136 0l38 12H-68z" fill="#1F4C75"/>
  <rect x="-105" y="-175" width="210" height="145" rx="10" fill="#D9A866"/>
  <rect x="-16" y="-175" width="32" height="145" fill="#F2DDB3"/>
  <circle cx="-108" cy="-70" r="24" fill="#C98F6B"/><circle cx="108" cy="-70" r="24" fill="#C98F6B"/></g>`;

/** Draws the view from a front door, with the time in its corner. */
export function drawFrontGarden(time: Date, hasVisitor: boolean): string {
  const drawPicket = (index: number): string =>
    index > 13 && index < 19 ? '' : `<path d="M${index * 40} 480v-85l13-16 13 16v85z" fill="#FBF8F1"/>`;
  return createSvg(
    1280,
    720,
    `<defs>${drawGradient('sky', '#7DB9E8', '#FBE8CF')}${drawGradient('lawn', '#8FBF6F', '#4F8F52')}</defs>
    <rect width="1280" height="420" fill="url(#sky)"/><circle cx="930" cy="120" r="52" fill="#FFF6D8"/>
    <g fill="#FFF" opacity=".85"><rect x="380" y="90" width="230" height="46" rx="23"/><circle cx="480" cy="92" r="40"/></g>
    ${drawHouse(300, '#E8C9A8')}${drawHouse(560, '#D9A393')}${drawHouse(820, '#C5D3DC')}
    <rect y="400" width="1280" height="60" fill="#9AA1A8"/>${drawTree(140, 1.15)}${drawTree(1150, 1)}
    <rect y="450" width="1280" height="270" fill="url(#lawn)"/><path d="M560 450h186l214 270H346z" fill="#E3D5BE"/>
    ${repeatShape(32, drawPicket)}
    ${repeatShape(5, (index) => `<circle cx="${index * 70}" cy="${660 + (index % 2) * 40}" r="75" fill="#35704B"/><circle cx="${1280 - index * 62}" cy="${670 + (index % 2) * 36}" r="72" fill="#3F7D55"/>`)}
    ${repeatShape(9, (index) => `<circle cx="${20 + index * 34}" cy="${630 + ((index * 37) % 70)}" r="9" fill="#F7A8C4"/><circle cx="${1262 - index * 31}" cy="${640 + ((index * 29) % 64)}" r="9" fill="#FFE083"/>`)}
    ${hasVisitor ? VISITOR : ''}
    <rect x="44" y="36" width="200" height="56" rx="28" fill="#000" opacity=".45"/>
    <text x="144" y="75" text-anchor="middle" font-family="sans-serif" font-size="32" fill="#FFF">${time.toTimeString().slice(0, 8)}</text>`,
  );
}

/** Draws a sunset over water. `title` selects the colours. */
export function drawArtwork(title: string): string {
  const [dark, middle, light] = ARTWORK_PALETTES[(title.length + 2) % ARTWORK_PALETTES.length] ?? ARTWORK_PALETTES[0];
  return createSvg(
    600,
    600,
    `<defs>${drawGradient('sky', dark, middle)}${drawGradient('sun', light, middle)}</defs>
    <rect width="600" height="400" fill="url(#sky)"/>
    ${repeatShape(24, (index) => `<circle cx="${(index * 137) % 600}" cy="${(index * index * 17) % 200}" r="2" fill="${light}"/>`)}
    <circle cx="300" cy="320" r="150" fill="url(#sun)"/>
    <path d="M0 300 90 250l150 150H0zM600 270l-90 50-40-20-110 100h240z" fill="${dark}" opacity=".75"/>
    <rect y="400" width="600" height="200" fill="${dark}"/>
    ${repeatShape(6, (index) => `<rect x="${170 + index * 21}" y="${416 + index * 26}" width="${260 - index * 42}" height="9" rx="4.5" fill="${light}" opacity="${0.85 - index * 0.12}"/>`)}`,
  );
}
