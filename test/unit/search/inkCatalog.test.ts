import { INK_TYPES, WETNESS_LEVELS } from '../../../src/utils/domain/combo';
import { isInkColor } from '../../../src/utils/domain/inkColors';
import { findCatalogInk, INK_CATALOG } from '../../../src/utils/search/inkCatalog';

describe('INK_CATALOG', () => {
  it('has only valid ink types', () => {
    expect(INK_CATALOG.filter((ink) => !INK_TYPES.includes(ink.inkType))).toEqual([]);
  });

  it('has only valid wetness levels', () => {
    expect(INK_CATALOG.filter((ink) => !WETNESS_LEVELS.includes(ink.wetness))).toEqual([]);
  });

  it('has only upper-case #RRGGBB colours', () => {
    expect(INK_CATALOG.filter((ink) => !isInkColor(ink.inkColor))).toEqual([]);
  });
});

describe('findCatalogInk', () => {
  it('returns the name and attributes of the ink', () => {
    expect(findCatalogInk('Rohrer & Klingner Salix')).toEqual({
      name: 'Rohrer & Klingner Salix',
      inkType: 'ironGall',
      wetness: 'dry',
      inkColor: '#344C7C',
    });
  });

  it.each([
    [' DIAMINE  oxblood ', 'Diamine Oxblood'],
    ['pilot iroshizuku konpeki', 'Pilot Iroshizuku Kon-peki'],
    ['Jacques Herbin 1670 Emeraude de Chivor', 'Jacques Herbin 1670 Émeraude de Chivor'],
  ])('resolves %j to %j', (name, expected) => {
    expect(findCatalogInk(name)?.name).toBe(expected);
  });

  it.each(['', 'Oxblood', 'Diamine Oxblood sample', 'constructor'])(
    'returns undefined for %j',
    (name) => {
      expect(findCatalogInk(name)).toBeUndefined();
    },
  );

  it('finds every catalog ink by its name', () => {
    expect(INK_CATALOG.filter((ink) => findCatalogInk(ink.name) !== ink)).toEqual([]);
  });
});
