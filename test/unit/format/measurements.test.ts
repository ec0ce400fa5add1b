import {
  convertToCelsius,
  formatHumidity,
  formatTemperature,
} from '../../../src/utils/format/measurements';

describe('formatTemperature', () => {
  it.each([
    [20.4, 'C', '20°C'],
    [20.5, 'C', '21°C'],
    [-0.4, 'C', '0°C'],
    [-20, 'C', '−20°C'],
    [0, 'F', '32°F'],
    [20.4, 'F', '69°F'],
    [-17.9, 'F', '0°F'],
    [-20, 'F', '−4°F'],
  ] as const)('formats tempC %d in unit %s as %s', (tempC, unit, expected) => {
    expect(formatTemperature(tempC, unit)).toBe(expected);
  });
});

describe('convertToCelsius', () => {
  it.each([
    [50, 'F', 10],
    [95, 'F', 35],
    [21, 'C', 21],
  ] as const)('converts %d in unit %s to %d', (degrees, unit, expected) => {
    expect(convertToCelsius(degrees, unit)).toBe(expected);
  });
});

describe('formatHumidity', () => {
  it.each([
    [29.4, '29%'],
    [29.5, '30%'],
  ])('rounds rhPct %d half up', (rhPct, expected) => {
    expect(formatHumidity(rhPct)).toBe(expected);
  });
});
