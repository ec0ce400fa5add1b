import papers from '../../../assets/catalogs/papers.json';

export interface PaperBrand {
  id: string;
  name: string;
  weightGsm: number;
  /** 0 (none) to 2 (heavily coated). */
  coating: number;
  /** 0 (resists ink) to 2 (very absorbent). */
  absorbency: number;
}

export const PAPER_BRANDS: readonly PaperBrand[] = papers;

const PAPER_BRANDS_BY_ID = new Map(PAPER_BRANDS.map((brand) => [brand.id, brand]));

export function findPaperBrand(paperBrandId: string | undefined): PaperBrand | undefined {
  return paperBrandId === undefined ? undefined : PAPER_BRANDS_BY_ID.get(paperBrandId);
}
