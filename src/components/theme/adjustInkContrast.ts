import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const LIGHTNESS_STEP = 0.04;
const MIN_CONTRAST_ON_LIGHT = 3;
/** At 3:1, dark inks are hard to tell apart on a dark card. */
const MIN_CONTRAST_ON_DARK = 5;

/** Lightens or darkens `inkColor`, keeping its hue, until it is legible on `backgroundColor`. */
export function adjustInkContrast(inkColor: string, backgroundColor: string): string {
  const isOnDark = colord(backgroundColor).isDark();
  const minContrast = isOnDark ? MIN_CONTRAST_ON_DARK : MIN_CONTRAST_ON_LIGHT;
  const step = isOnDark ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let color = colord(inkColor).toHex();
  while (colord(color).contrast(backgroundColor) < minContrast) {
    color = colord(color).lighten(step).toHex();
  }
  return color;
}
