export const INK_COLORS = {
  Black: '#2B2B30',
  Blue: '#2C4A94',
  Turquoise: '#1B7FC2',
  Teal: '#0E776C',
  Magenta: '#9C2760',
  Red: '#B3342A',
  Orange: '#C46A10',
  Brown: '#6B4226',
  Green: '#3B7A32',
  Purple: '#643C9A',
  'Blue-black': '#22324F',
  Grey: '#6E737C',
  Pink: '#D9578F',
  Yellow: '#D1A10F',
} as const;

export const DEFAULT_INK_COLOR: string = INK_COLORS.Blue;

export function isInkColor(value: unknown): value is string {
  return typeof value === 'string' && /^#[0-9A-F]{6}$/.test(value);
}
