import type { LocalDate } from './localDate';

export const NIB_SIZES = ['EF', 'F', 'M', 'B', 'BB', 'Stub'] as const;
export const INK_TYPES = ['dye', 'pigment', 'ironGall', 'shimmer'] as const;
export const WETNESS_LEVELS = ['dry', 'medium', 'wet'] as const;
export const PAPER_GRADES = ['thin', 'standard', 'heavy'] as const;

export type NibSize = (typeof NIB_SIZES)[number];
export type InkType = (typeof INK_TYPES)[number];
export type Wetness = (typeof WETNESS_LEVELS)[number];
export type PaperGrade = (typeof PAPER_GRADES)[number];

export interface Paper {
  paperGrade: PaperGrade;
  /** Takes precedence over `paperGrade` when the catalog has this ID. */
  paperBrandId?: string;
}

/** The fields that the score depends on. */
export interface ComboSetup extends Paper {
  nib: NibSize;
  inkType: InkType;
  wetness: Wetness;
}

export interface CareDates {
  inkedOn: LocalDate;
  /** Precedes `inkedOn` when the last use was of an earlier fill. */
  lastUsedOn?: LocalDate;
  /** Set while the pen is cleaned and put away. */
  putAwayOn?: LocalDate;
}

/** A combo that has not been stored yet. */
export interface ComboDraft extends ComboSetup, CareDates {
  pen: string;
  ink: string;
  nickname?: string;
  /** #RRGGBB in upper case. */
  inkColor: string;
  /** Overrides the default interval of `inkType`. */
  cleaningIntervalDays?: number;
}

export interface Combo extends ComboDraft {
  id: string;
  /** ISO 8601 timestamps in UTC. */
  createdAt: string;
  updatedAt: string;
}

export const DEFAULT_SETUP: ComboSetup = {
  nib: 'F',
  inkType: 'dye',
  wetness: 'medium',
  paperGrade: 'standard',
};

export function isInked(combo: CareDates): boolean {
  return combo.putAwayOn === undefined;
}

export function getComboTitle(combo: Pick<ComboDraft, 'pen' | 'nickname'>): string {
  return combo.nickname ?? combo.pen;
}
