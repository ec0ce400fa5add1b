import type { ComboDraft, ComboSetup, InkType, Paper, PaperGrade, Wetness } from '../domain/combo';
import { findPaperBrand } from '../domain/paperBrands';
import type { RiskAxis } from '../domain/score';
import type { WritingOutcome } from '../domain/usage';

export const INK_TYPE_LABELS: Record<InkType, string> = {
  dye: 'Dye',
  pigment: 'Pigment',
  ironGall: 'Iron gall',
  shimmer: 'Shimmer',
};

export const WETNESS_LABELS: Record<Wetness, string> = { dry: 'Dry', medium: 'Medium', wet: 'Wet' };

export const PAPER_GRADE_LABELS: Record<PaperGrade, string> = {
  thin: 'Thin paper',
  standard: 'Standard paper',
  heavy: 'Heavy/coated paper',
};

export const PAPER_GRADE_DESCRIPTIONS: Record<PaperGrade, string> = {
  thin: 'Soaks ink up, like copy paper',
  standard: 'Holds a line, like most good notebooks',
  heavy: 'Ink sits on top, like Rhodia or Tomoe River',
};

export const RISK_AXIS_LABELS: Record<RiskAxis, string> = {
  dryRisk: 'Nib drying out',
  feather: 'Feathering',
  dryTime: 'Drying time',
  bleed: 'Bleed-through',
};

export const WRITING_OUTCOME_LABELS: Record<WritingOutcome, string> = {
  smooth: 'Smooth',
  hardStart: 'Hard start',
  feathered: 'Feathered',
  smeared: 'Smeared',
  bled: 'Bled',
};

export function formatPaper(paper: Paper): string {
  return findPaperBrand(paper.paperBrandId)?.name ?? PAPER_GRADE_LABELS[paper.paperGrade];
}

/** Returns, for example, "F · Dye · Rhodia 80". */
export function formatSetup(setup: ComboSetup): string {
  return [setup.nib, INK_TYPE_LABELS[setup.inkType], formatPaper(setup)].join(' · ');
}

/** Returns, for example, "F · Dye · Medium · Rhodia 80". */
export function formatFullSetup(setup: ComboSetup): string {
  const { nib, inkType, wetness } = setup;
  return [nib, INK_TYPE_LABELS[inkType], WETNESS_LABELS[wetness], formatPaper(setup)].join(' · ');
}

/** Returns the names that the combo's title leaves out. */
export function formatComboSubtitle(combo: Pick<ComboDraft, 'pen' | 'ink' | 'nickname'>): string {
  return combo.nickname === undefined ? combo.ink : `${combo.pen} · ${combo.ink}`;
}
