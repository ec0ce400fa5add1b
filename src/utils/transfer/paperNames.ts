import type { Paper, PaperGrade } from '../domain/combo';
import { PAPER_BRANDS } from '../domain/paperBrands';
import { PAPER_GRADE_LABELS } from '../format/labels';
import { getBrandPaper } from '../scoring/paperResistance';
import { getSearchKey } from '../search/textMatching';
import { createSynonymParser } from './createSynonymParser';

const BRAND_PREFIX_MIN_LENGTH = 4;

const parsePaperGrade = createSynonymParser<PaperGrade>({
  thin: [PAPER_GRADE_LABELS.thin, 'thin', 'light', 'absorbent'],
  standard: [PAPER_GRADE_LABELS.standard, 'standard', 'normal', 'regular', 'medium'],
  heavy: [PAPER_GRADE_LABELS.heavy, 'heavy', 'coated', 'heavy/coated', 'heavy paper', 'thick'],
});

/** Ignores the unit of a weight, so that "Rhodia 80 gsm" equals "Rhodia 80". */
function getPaperKey(name: string): string {
  return getSearchKey(name).replace(/(\d)(gsm|gm2|g)$/, '$1');
}

const BRAND_PAPERS = PAPER_BRANDS.map((brand) => ({
  key: getPaperKey(brand.name),
  paper: getBrandPaper(brand),
}));

/** Reads a grade or the full name of a brand paper. */
export function parsePaper(text: string): Paper | undefined {
  const paperGrade = parsePaperGrade(text);
  if (paperGrade) return { paperGrade };
  const key = getPaperKey(text);
  return BRAND_PAPERS.find((brand) => brand.key === key)?.paper;
}

/** Returns the grade that all brand papers starting with `text`, such as "Rhodia", share. */
export function guessPaperGrade(text: string): PaperGrade | undefined {
  const prefix = getPaperKey(text);
  if (prefix.length < BRAND_PREFIX_MIN_LENGTH) return undefined;
  const brands = BRAND_PAPERS.filter((brand) => brand.key.startsWith(prefix));
  const grades = brands.map((brand) => brand.paper.paperGrade);
  return new Set(grades).size === 1 ? grades[0] : undefined;
}
