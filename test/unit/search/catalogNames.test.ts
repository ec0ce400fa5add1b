import { getInkCatalogIndex, INK_CATALOG } from '../../../src/utils/search/inkCatalog';
import { getPenCatalogIndex, PEN_CATALOG } from '../../../src/utils/search/penCatalog';
import { createInkSuggester, createPenSuggester } from '../../../src/utils/search/suggesters';
import { getSearchKey } from '../../../src/utils/search/textMatching';

describe.each([
  {
    catalog: 'pen',
    names: PEN_CATALOG,
    minCount: 150,
    getIndex: getPenCatalogIndex,
    createSuggester: createPenSuggester,
  },
  {
    catalog: 'ink',
    names: INK_CATALOG.map((ink) => ink.name),
    minCount: 400,
    getIndex: getInkCatalogIndex,
    createSuggester: createInkSuggester,
  },
])('the $catalog catalog', ({ names, minCount, getIndex, createSuggester }) => {
  it(`has at least ${minCount} names`, () => {
    expect(names.length).toBeGreaterThanOrEqual(minCount);
  });

  it('has no name above 60 characters', () => {
    expect(names.filter((name) => name.length > 60)).toEqual([]);
  });

  it('has only names of two or more words separated by single spaces', () => {
    expect(names.filter((name) => !/^\S+( \S+)+$/.test(name))).toEqual([]);
  });

  it('has no duplicate search keys', () => {
    const searchKeys = names.map(getSearchKey);

    expect(searchKeys.filter((key, index) => searchKeys.indexOf(key) !== index)).toEqual([]);
  });

  it('builds its index once', () => {
    expect(getIndex()).toBe(getIndex());
  });

  it('suggests every name when it is typed in full', () => {
    const getSuggestions = createSuggester([]);

    const missingNames = names.filter(
      (name) => !getSuggestions(name).some((suggestion) => suggestion.name === name),
    );

    expect(missingNames).toEqual([]);
  });
});
