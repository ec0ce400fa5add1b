import { type ComboSetup, type Paper, PAPER_GRADES } from '../domain/combo';
import { findPaperBrand, type PaperBrand } from '../domain/paperBrands';
import type { Conditions } from '../domain/weather';
import { computeFlowScore } from './computeFlowScore';
import { getBrandPaper } from './paperResistance';

export interface PaperScore {
  paper: Paper;
  flow: number;
  isCurrent: boolean;
}

/** Identifies the paper that a setup is scored on: its brand if known, otherwise its grade. */
export function getPaperId(paper: Paper): string {
  return findPaperBrand(paper.paperBrandId)?.id ?? paper.paperGrade;
}

/** Lists the grades, then `brands`. Spreading a result over a combo replaces both paper fields. */
export function listPapers(brands: readonly PaperBrand[]): Paper[] {
  return [
    ...PAPER_GRADES.map((paperGrade) => ({ paperGrade, paperBrandId: undefined })),
    ...brands.map(getBrandPaper),
  ];
}

/** Scores the pen and ink of `setup` on each grade, then on each of `brands` from best to worst. */
export function comparePapers(
  setup: ComboSetup,
  brands: readonly PaperBrand[],
  conditions: Conditions,
): PaperScore[] {
  const scores = listPapers(brands).map((paper) => ({
    paper,
    flow: computeFlowScore({ ...setup, ...paper }, conditions).flow,
    isCurrent: getPaperId(paper) === getPaperId(setup),
  }));
  const gradeScores = scores.filter(({ paper }) => paper.paperBrandId === undefined);
  const brandScores = scores.filter(({ paper }) => paper.paperBrandId !== undefined);
  return [...gradeScores, ...brandScores.sort((first, second) => second.flow - first.flow)];
}
