import { formatCause } from '../../../src/utils/format/formatCause';

/** Every factor of this setup and these conditions is at its midpoint of 0.5. */
const SETUP = { nib: 'M', inkType: 'dye', wetness: 'medium', paperGrade: 'standard' } as const;
const CONDITIONS = { tempC: 20, rhPct: 50, dewPointC: 9.3 };

describe('formatCause', () => {
  it.each([
    ['feather', { rhPct: 82 }, 'C', 'Humidity 82% raises feathering'],
    ['feather', { rhPct: 29.6 }, 'C', 'Humidity 30% lowers feathering'],
    ['dryRisk', { rhPct: 30 }, 'C', 'Humidity 30% speeds up drying out'],
    ['dryRisk', { rhPct: 82 }, 'C', 'Humidity 82% slows drying out'],
    ['dryTime', { rhPct: 82 }, 'C', 'Humidity 82% lengthens drying time'],
    ['bleed', { rhPct: 82 }, 'C', 'Humidity 82% raises bleed-through'],
    ['dryRisk', { tempC: 35 }, 'C', 'Air at 35°C speeds up drying out'],
    ['dryRisk', { tempC: 35 }, 'F', 'Air at 95°F speeds up drying out'],
    ['dryTime', { tempC: -4, dewPointC: -13 }, 'C', 'Air at −4°C lengthens drying time'],
    ['dryTime', { dewPointC: 4 }, 'C', 'A dew point of 4°C shortens drying time'],
    ['dryTime', { dewPointC: 4 }, 'F', 'A dew point of 39°F shortens drying time'],
    ['dryTime', { dewPointC: 5 }, 'C', 'Nothing pushes this up or down today'],
    ['feather', { tempC: 35 }, 'C', 'Nothing pushes this up or down today'],
  ] as const)('explains %s in conditions %j and unit %s', (axis, changes, unit, expected) => {
    expect(formatCause(axis, SETUP, { ...CONDITIONS, ...changes }, unit)).toBe(expected);
  });

  it.each([
    ['dryRisk', { nib: 'EF' }, 'An extra fine nib speeds up drying out'],
    ['dryRisk', { wetness: 'wet' }, 'Wet-flowing ink slows drying out'],
    ['dryRisk', { inkType: 'shimmer' }, 'Shimmer ink speeds up drying out'],
    ['dryRisk', { nib: 'EF', inkType: 'pigment' }, 'Pigment ink speeds up drying out'],
    ['dryRisk', { nib: 'BB', inkType: 'shimmer' }, 'A double broad nib slows drying out'],
    ['feather', { inkType: 'ironGall' }, 'Iron gall ink raises feathering'],
    ['feather', { wetness: 'dry' }, 'Dry-flowing ink lowers feathering'],
    ['dryTime', { paperGrade: 'heavy' }, 'Heavy/coated paper lengthens drying time'],
    ['bleed', { nib: 'Stub' }, 'A stub nib raises bleed-through'],
    ['bleed', { paperBrandId: 'rhodia-80' }, 'Rhodia 80 lowers bleed-through'],
    ['bleed', { paperGrade: 'thin', paperBrandId: 'unknown' }, 'Thin paper raises bleed-through'],
  ] as const)('explains %s for setup %j', (axis, changes, expected) => {
    expect(formatCause(axis, { ...SETUP, ...changes }, CONDITIONS, 'C')).toBe(expected);
  });

  // Dry ink moves feather by −9 points, and each point of humidity moves it by 0.4.
  it.each([
    [72, 'Dry-flowing ink lowers feathering'],
    [73, 'Humidity 73% raises feathering'],
  ])('names the larger of two opposing inputs at rhPct %i', (rhPct, expected) => {
    const setup = { ...SETUP, wetness: 'dry' } as const;

    expect(formatCause('feather', setup, { ...CONDITIONS, rhPct }, 'C')).toBe(expected);
  });
});
