import type { NamedInk } from '../../../src/utils/search/inkCatalog';
import {
  createInkSuggester,
  createPenSuggester,
  type Suggestion,
} from '../../../src/utils/search/suggesters';

function getNames(suggestions: Suggestion[]): string[] {
  return suggestions.map((suggestion) => suggestion.name);
}

function buildInk(overrides: Partial<NamedInk>): NamedInk {
  return {
    name: 'House Mix',
    inkType: 'pigment',
    wetness: 'dry',
    inkColor: '#112233',
    ...overrides,
  };
}

describe('createPenSuggester', () => {
  it.each(['', '   ', ' - '])('returns nothing for the blank query %j', (query) => {
    expect(createPenSuggester(['Lamy Safari'])(query)).toEqual([]);
  });

  it('returns nothing when one query word does not match', () => {
    expect(createPenSuggester([])('lamy zzz')).toEqual([]);
  });

  it.each([
    ['SAFARI', 'Lamy Safari'],
    ['safari lamy', 'Lamy Safari'],
    ['lam saf', 'Lamy Safari'],
    ['alstar', 'Lamy AL-star'],
    ['carene', 'Waterman Carène'],
    ['3776', 'Platinum #3776 Century'],
  ])('matches %j to the catalog pen %j', (query, name) => {
    expect(createPenSuggester([])(query)).toEqual([{ name, isOwn: false }]);
  });

  it('returns the first four matches in catalog order', () => {
    expect(getNames(createPenSuggester([])('lamy'))).toEqual([
      'Lamy Safari',
      'Lamy 2000',
      'Lamy AL-star',
      'Lamy Studio',
    ]);
  });

  it('ranks own names above catalog names', () => {
    expect(createPenSuggester(['Lamy Persona'])('lamy')).toEqual([
      { name: 'Lamy Persona', isOwn: true },
      { name: 'Lamy Safari', isOwn: false },
      { name: 'Lamy 2000', isOwn: false },
      { name: 'Lamy AL-star', isOwn: false },
    ]);
  });

  it('ranks an own infix match above a catalog prefix match', () => {
    expect(createPenSuggester(['Art Deco'])('eco')[0]).toEqual({ name: 'Art Deco', isOwn: true });
  });

  it('ranks an own prefix match above four earlier infix matches', () => {
    const suggestPens = createPenSuggester(['Deco 1', 'Deco 2', 'Deco 3', 'Deco 4', 'My Eco']);

    expect(getNames(suggestPens('eco'))).toEqual(['My Eco', 'Deco 1', 'Deco 2', 'Deco 3']);
  });

  it('ranks a catalog prefix match above a more popular infix match', () => {
    expect(getNames(createPenSuggester([])('jinhao 159'))).toEqual(['Jinhao 159', 'Jinhao X159']);
  });

  it('keeps the first spelling of duplicate own names', () => {
    expect(createPenSuggester(['Omas Ogiva', 'OMAS-ogiva'])('ogiva')).toEqual([
      { name: 'Omas Ogiva', isOwn: true },
    ]);
  });

  it('omits a catalog name that duplicates an own name', () => {
    expect(createPenSuggester(['LAMY safari'])('safari')).toEqual([
      { name: 'LAMY safari', isOwn: true },
    ]);
  });

  it('does not share own names between suggesters', () => {
    createPenSuggester(['LAMY safari']);

    expect(createPenSuggester([])('safari')).toEqual([{ name: 'Lamy Safari', isOwn: false }]);
  });

  it.each([
    ['カスタム パイロット', 'パイロット カスタム74'],
    ['ﾊﾟｲﾛｯﾄ', 'パイロット カスタム74'],
    ['ЛЕНИН союз', 'Союз Ленинград'],
  ])('matches %j to the own name %j', (query, name) => {
    expect(createPenSuggester([name])(query)).toEqual([{ name, isOwn: true }]);
  });
});

describe('createInkSuggester', () => {
  it.each([
    ['konpeki', 'Pilot Iroshizuku Kon-peki'],
    ['peki kon', 'Pilot Iroshizuku Kon-peki'],
    ['emeraude', 'Jacques Herbin 1670 Émeraude de Chivor'],
    ['rohrer klingner', 'Rohrer & Klingner Salix'],
    ['kiwa-guro', 'Sailor Kiwaguro'],
    ['writers blood', "Diamine Writer's Blood"],
  ])('for %j ranks %j first', (query, expected) => {
    expect(createInkSuggester([])(query)[0]?.name).toBe(expected);
  });

  it('returns the attributes of a catalog ink', () => {
    expect(createInkSuggester([])('oxblood')).toEqual([
      {
        name: 'Diamine Oxblood',
        isOwn: false,
        inkType: 'dye',
        wetness: 'wet',
        inkColor: '#7A1F22',
      },
    ]);
  });

  it('prefers own attributes to catalog attributes', () => {
    const suggestInks = createInkSuggester([buildInk({ name: 'Diamine Oxblood' })]);

    expect(suggestInks('oxblood')).toEqual([
      {
        name: 'Diamine Oxblood',
        isOwn: true,
        inkType: 'pigment',
        wetness: 'dry',
        inkColor: '#112233',
      },
    ]);
  });

  it('keeps the attributes of the first of duplicate own inks', () => {
    const suggestInks = createInkSuggester([
      buildInk({ wetness: 'wet' }),
      buildInk({ wetness: 'dry' }),
    ]);

    expect(suggestInks('house mix')).toMatchObject([{ name: 'House Mix', wetness: 'wet' }]);
  });
});
