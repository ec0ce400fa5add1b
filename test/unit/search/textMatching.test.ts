import {
  getSearchKey,
  hasAllWords,
  splitSearchWords,
} from '../../../src/utils/search/textMatching';

describe('splitSearchWords', () => {
  it.each([
    ['  LAMY \t Safari ', ['lamy', 'safari']],
    ['Émeraude de Chivor', ['emeraude', 'de', 'chivor']],
    ['Kon-peki', ['kon', 'peki']],
    ['Rohrer & Klingner', ['rohrer', 'klingner']],
    ["Noodler's", ['noodlers']],
    ['Noodler’s', ['noodlers']],
    ['Platinum #3776 (Century)', ['platinum', '3776', 'century']],
    ['ＴＷＳＢＩ　５８０', ['twsbi', '580']],
    ['色彩雫・紺碧', ['色彩雫', '紺碧']],
    ['Гамма Сине-Чёрные', ['гамма', 'сине', 'черные']],
    ['', []],
    [' - & ', []],
  ])('splits %j into %j', (text, expected) => {
    expect(splitSearchWords(text)).toEqual(expected);
  });
});

describe('getSearchKey', () => {
  it.each([
    ['Kon-peki', 'konpeki'],
    ['KON PEKI', 'konpeki'],
    ['\u00c9meraude', 'emeraude'],
    ['E\u0301meraude', 'emeraude'],
    ['セーラー 極黒', 'セーラー極黒'],
    ['ｾｰﾗｰ 極黒', 'セーラー極黒'],
    ['РАДУГА-2', 'радуга2'],
  ])('maps %j to %j', (text, expected) => {
    expect(getSearchKey(text)).toBe(expected);
  });

  it('distinguishes voiced from unvoiced kana', () => {
    expect(getSearchKey('かぎ')).not.toBe(getSearchKey('かき'));
  });
});

describe('hasAllWords', () => {
  it.each([
    ['lamysafari', ['safari', 'lamy'], true],
    ['lamysafari', ['far'], true],
    ['lamysafari', [], true],
    ['lamysafari', ['lamy', 'studio'], false],
    ['色彩雫紺碧', ['紺碧'], true],
    ['гаммасиние', ['син', 'гамма'], true],
  ])('for key %j and words %j returns %j', (searchKey, queryWords, expected) => {
    expect(hasAllWords(searchKey, queryWords)).toBe(expected);
  });
});
