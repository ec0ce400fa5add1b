import inks from '../../../assets/catalogs/inks.json';
import type { InkType, Wetness } from '../domain/combo';
import { createNameIndex, type NameIndex } from './createNameIndex';
import { getSearchKey } from './textMatching';

export interface InkAttributes {
  inkType: InkType;
  wetness: Wetness;
  /** #RRGGBB in upper case. */
  inkColor: string;
}

export interface NamedInk extends InkAttributes {
  name: string;
}

/**
 * Ordered by brand popularity. The attributes are model-labelled, not measured.
 * A JSON import widens enum values to `string`, so inkCatalog.test.ts verifies this assertion.
 */
export const INK_CATALOG = inks as readonly NamedInk[];

let inkIndex: NameIndex<NamedInk> | undefined;

/** Builds the index on the first call, so that app launch does not normalize the names. */
export function getInkCatalogIndex(): NameIndex<NamedInk> {
  inkIndex ??= createNameIndex(INK_CATALOG);
  return inkIndex;
}

/** Returns the catalog ink whose search key equals the search key of `name`. */
export function findCatalogInk(name: string): NamedInk | undefined {
  return getInkCatalogIndex().get(getSearchKey(name))?.item;
}
