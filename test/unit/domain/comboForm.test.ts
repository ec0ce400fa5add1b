import {
  comboFormSchema,
  convertFromFormValues,
  convertToFormValues,
  createDefaultFields,
} from '../../../src/utils/domain/comboForm';

const VALUES = {
  ...convertToFormValues(createDefaultFields('2027-06-15')),
  pen: 'Safari',
  ink: 'Oxblood',
};

describe('comboFormSchema', () => {
  it.each([
    ['the defaults with only a pen and an ink', {}],
    ['names of 1 character', { pen: 'a', ink: '紺' }],
    ['names of 60 characters', { pen: 'a'.repeat(60), ink: 'b'.repeat(60) }],
    ['60 characters between spaces', { pen: ` ${'a'.repeat(60)} ` }],
    ['60 characters outside the Basic Multilingual Plane', { ink: '𠮷'.repeat(60) }],
    ['names in other scripts', { pen: 'قلم حبر', ink: '色彩雫 紺碧' }],
    ['a nickname of 40 characters', { nickname: 'a'.repeat(40) }],
    ['a cleaning interval of 1 day', { cleaningIntervalDays: '1' }],
    ['a cleaning interval of 365 days', { cleaningIntervalDays: '365' }],
  ])('accepts %s', (_, changes) => {
    expect(comboFormSchema.isValidSync({ ...VALUES, ...changes })).toBe(true);
  });

  it.each([
    ['pen', '', 'Enter the pen’s name'],
    ['pen', ' \u3000\t', 'Enter the pen’s name'],
    ['ink', '', 'Enter the ink’s name'],
    ['pen', 'a'.repeat(61), 'Use 60 characters or fewer'],
    ['ink', 'a'.repeat(61), 'Use 60 characters or fewer'],
    ['nickname', 'a'.repeat(41), 'Use 40 characters or fewer'],
    ['cleaningIntervalDays', '0', 'Enter 1 to 365 days'],
    ['cleaningIntervalDays', '366', 'Enter 1 to 365 days'],
    ['cleaningIntervalDays', '1.5', 'Enter 1 to 365 days'],
    ['cleaningIntervalDays', 'weekly', 'Enter 1 to 365 days'],
  ])('rejects %s %j', async (path, text, message) => {
    const validation = comboFormSchema.validate({ ...VALUES, [path]: text });

    await expect(validation).rejects.toMatchObject({ path, message });
  });
});

describe('convertFromFormValues', () => {
  it.each([
    ['pen', '  Lamy Safari ', 'Lamy Safari'],
    ['ink', '\u3000紺碧\u3000', '紺碧'],
    ['nickname', ' Work ', 'Work'],
    ['nickname', '  ', undefined],
    ['cleaningIntervalDays', ' 10 ', 10],
    ['cleaningIntervalDays', '', undefined],
  ] as const)('converts %s %j to %j', (field, text, expected) => {
    expect(convertFromFormValues({ ...VALUES, [field]: text })[field]).toBe(expected);
  });

  it('restores every field that convertToFormValues converted', () => {
    const fields = {
      ...VALUES,
      nickname: 'Work',
      paperBrandId: 'rhodia-80',
      cleaningIntervalDays: 10,
    };

    expect(convertFromFormValues(convertToFormValues(fields))).toEqual(fields);
  });
});

it('rejects a pen name that is only a zero-width space', () => {
  expect(comboFormSchema.isValidSync({ pen: '\u200B', ink: 'Oxblood' })).toBe(false);
});
