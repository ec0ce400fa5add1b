import pens from '../../../assets/catalogs/pens.json';
import { createNameIndex, type Named, type NameIndex } from './createNameIndex';

/** Ordered by popularity. */
export const PEN_CATALOG: readonly string[] = pens;

let penIndex: NameIndex<Named> | undefined;

/** Builds the index on the first call, so that app launch does not normalize the names. */
export function getPenCatalogIndex(): NameIndex<Named> {
  penIndex ??= createNameIndex(PEN_CATALOG.map((name) => ({ name })));
  return penIndex;
}
