/** The materials of the drawn house. A pair runs from shaded to sunlit. */
export const roofColors = {
  sky: '#16294A',
  ground: '#22395C',
  lawn: '#66905A',
  grid: '#DDE8FF',
  paving: '#CFC8BA',
  sunlight: '#FFF3E0',
  skylight: '#D5E3FF',
  groundLight: '#E3D3B8',
  wall: '#FCF2E0',
  plinth: '#B5AB9B',
  joinery: '#FBFAF6',
  glass: '#38587C',
  shutter: '#8DB3C2',
  door: '#34566E',
  tiles: '#BC6743',
  ridge: '#A85636',
  terrace: '#9AA0A8',
  gutter: '#69727E',
  panelCell: '#0A142C',
  panelSheen: '#27457F',
  panelFrame: '#B6C2D3',
  zone: '#0D1245',
  zoneOutline: '#BBA8FF',
  guide: '#5CE1E6',
  flatWall: ['#8F96A8', '#FFF6E6'],
  flatTiles: ['#5E2B1E', '#DE7C4C'],
  flatShadow: '#0B1830',
} as const;

/** From the lowest yield to the highest. Lightness rises with it, so hue is not the only cue. */
export const yieldColors = ['#3B2A8C', '#A3338B', '#F0703A', '#FFDD45'] as const;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
}

/** Returns the colour at `ratio`, from 0 to 1, along evenly spaced six-digit hexadecimal `stops`. */
export function sampleGradient(stops: readonly string[], ratio: number): string {
  const position = Math.min(1, Math.max(0, ratio)) * (stops.length - 1);
  const [low = [], high = low] = stops.slice(Math.floor(position)).map(parseChannels);
  const channels = low.map(
    (value, index) => value + ((high[index] ?? value) - value) * (position % 1),
  );
  return `rgb(${channels.map(Math.round).join(', ')})`;
}
