/** The expected behaviour, written without any import from `src/`. */

const FREE_COMBO_LIMIT = 3;
const HISTORY_RETENTION_DAYS = 90;
const DAY_MS = 86_400_000;

export interface ModelCombo {
  pen: string;
  nib: string;
  inkedOn: string;
  putAwayOn?: string;
  lastUsedOn?: string;
  /** By date of use: the note's outcome, or null without a note. */
  uses: Record<string, string | null>;
  history: Record<string, number[]>;
}

/** What a backup carries. */
export interface UserData {
  combos: ModelCombo[];
  preferences: { unit: string; environment: string };
}

export interface Model {
  data: UserData;
  backup?: { text: string; data: UserData };
  today: string;
  isOffline: boolean;
  isEntitled: boolean;
  isPro: boolean;
  /** Makes each pen name unique, so that it identifies a combo. */
  addedPenCount: number;
}

export const EMPTY_DATA: UserData = {
  combos: [],
  preferences: { unit: 'C', environment: 'outside' },
};

export function createModel(): Model {
  return {
    data: EMPTY_DATA,
    today: '2027-06-15',
    isOffline: false,
    isEntitled: false,
    isPro: false,
    addedPenCount: 0,
  };
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countFreeSlots({ data, isPro }: Model): number {
  return isPro ? Infinity : Math.max(0, FREE_COMBO_LIMIT - data.combos.length);
}

export function synchronizeEntitlement(model: Model): void {
  if (!model.isOffline) model.isPro = model.isEntitled;
}

export function appendPens({ data, today }: Model, pens: string[]): UserData {
  const addedCombos = pens.map((pen) => ({ pen, nib: 'F', inkedOn: today, uses: {}, history: {} }));
  return { ...data, combos: [...data.combos, ...addedCombos] };
}

export function changeCombo(data: UserData, pen: string, changes: Partial<ModelCombo>): UserData {
  const combos = data.combos.map((combo) => (combo.pen === pen ? { ...combo, ...changes } : combo));
  return { ...data, combos };
}

/** Omits the score records that any step may rewrite or prune: today's and the expired ones. */
export function omitVolatileRecords(data: UserData, today: string): UserData {
  const oldestRetainedDate = shiftDate(today, -HISTORY_RETENTION_DAYS);
  const combos = data.combos.map((combo) => {
    const records = Object.entries(combo.history).filter(
      ([date]) => date !== today && date >= oldestRetainedDate,
    );
    return { ...combo, history: Object.fromEntries(records) };
  });
  return { ...data, combos };
}
