import { type Paper, PAPER_GRADES } from '../domain/combo';
import { findPaperBrand, type PaperBrand } from '../domain/paperBrands';
import { findMaxBy } from '../math';
import { BRAND_PAPER_MAXIMUMS, BRAND_PAPER_WEIGHTS, PAPER_FACTORS } from './constants';

function computeBrandResistance(brand: PaperBrand): number {
  const coating = brand.coating / BRAND_PAPER_MAXIMUMS.coating;
  const gsm = Math.min(brand.weightGsm, BRAND_PAPER_MAXIMUMS.gsm) / BRAND_PAPER_MAXIMUMS.gsm;
  const absorbency = brand.absorbency / BRAND_PAPER_MAXIMUMS.absorbency;
  return (
    BRAND_PAPER_WEIGHTS.coating * coating +
    BRAND_PAPER_WEIGHTS.gsm * gsm +
    BRAND_PAPER_WEIGHTS.absorbency * (1 - absorbency)
  );
}

/** Returns resistance to ink from 0 to 1. An unknown `paperBrandId` falls back to the grade. */
export function getPaperResistance(paper: Paper): number {
  const brand = findPaperBrand(paper.paperBrandId);
  return brand ? computeBrandResistance(brand) : PAPER_FACTORS[paper.paperGrade];
}

/** Returns the combo fields for `brand`, with the grade whose resistance is closest to its own. */
export function getBrandPaper(brand: PaperBrand): Required<Paper> {
  const resistance = computeBrandResistance(brand);
  return {
    paperGrade: findMaxBy(PAPER_GRADES, (grade) => -Math.abs(PAPER_FACTORS[grade] - resistance)),
    paperBrandId: brand.id,
  };
}
