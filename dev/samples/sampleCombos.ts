import { type Combo, type ComboDraft, DEFAULT_SETUP } from '../../src/utils/domain/combo';
import { INK_COLORS } from '../../src/utils/domain/inkColors';
import { addDays, type LocalDate } from '../../src/utils/domain/localDate';

export interface ComboSample extends Partial<ComboDraft> {
  pen: string;
  ink: string;
  inkedDaysAgo?: number;
  usedDaysAgo?: number;
}

export const FREE_SAMPLES: ComboSample[] = [
  { pen: 'Pilot Custom 74', ink: 'Iroshizuku Yama-budo', inkColor: INK_COLORS.Magenta },
  {
    pen: 'TWSBI Eco',
    ink: 'Emerald of Chivor',
    inkColor: INK_COLORS.Teal,
    nib: 'B',
    inkType: 'shimmer',
    wetness: 'wet',
  },
  {
    pen: 'Platinum 3776',
    ink: 'Carbon Black',
    inkColor: INK_COLORS.Black,
    nib: 'EF',
    inkType: 'pigment',
  },
];

export const PRO_SAMPLES: ComboSample[] = [
  {
    pen: 'Lamy 2000',
    ink: 'Pelikan 4001 Royal Blue',
    wetness: 'dry',
    paperGrade: 'heavy',
    paperBrandId: 'clairefontaine-triomphe',
  },
  ...FREE_SAMPLES,
  {
    pen: 'Sailor Pro Gear',
    ink: 'Iroshizuku Kon-peki',
    inkColor: INK_COLORS.Turquoise,
    nib: 'M',
    paperGrade: 'heavy',
    paperBrandId: 'tomoe-river-68',
  },
  {
    pen: 'Pelikan M200',
    ink: 'Rohrer & Klingner Salix',
    inkColor: INK_COLORS['Blue-black'],
    nib: 'M',
    inkType: 'ironGall',
    wetness: 'dry',
    paperBrandId: 'midori-md',
  },
  {
    pen: 'Kaweco Sport',
    ink: 'Diamine Oxblood',
    nickname: 'Pocket pen',
    inkColor: INK_COLORS.Red,
    paperGrade: 'thin',
  },
  {
    pen: 'Opus 88 Demo',
    ink: 'Diamine Autumn Oak',
    inkColor: INK_COLORS.Orange,
    nib: 'Stub',
    paperBrandId: 'leuchtturm1917-80',
  },
  { pen: 'Parker 51', ink: 'Waterman Absolute Brown', inkColor: INK_COLORS.Brown, wetness: 'wet' },
];

export const LONG_NAME_SAMPLES: ComboSample[] = [
  {
    pen: 'Sailor Professional Gear Slim Shikiori Sound of Rain Edition',
    ink: 'Jacques Herbin 1670 Émeraude de Chivor anniversary ink 50 ml',
    inkColor: INK_COLORS.Yellow,
    nib: 'Stub',
    inkType: 'shimmer',
    paperBrandId: 'travelers-notebook-refill-md-paper',
  },
  { pen: 'パイロット カスタム742 フォルカン', ink: '色彩雫 紺碧', inkColor: INK_COLORS.Turquoise },
];

export function buildSampleCombos(samples: readonly ComboSample[], today: LocalDate): Combo[] {
  return samples.map(({ inkedDaysAgo = 6, usedDaysAgo = 1, ...fields }, index) => {
    const createdAt = `${addDays(today, index - 100)}T12:00:00.000Z`;
    return {
      ...DEFAULT_SETUP,
      id: `sample-${index}`,
      inkColor: INK_COLORS.Blue,
      inkedOn: addDays(today, -inkedDaysAgo),
      lastUsedOn: addDays(today, -usedDaysAgo),
      createdAt,
      updatedAt: createdAt,
      ...fields,
    };
  });
}
