import inks from '../../../assets/catalogs/inks.json';
import type { InkType, Wetness } from '../domain/combo';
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

let inksBySearchKey: Map<string, NamedInk> | undefined;

/** Returns the catalog ink whose search key equals the search key of `name`. */
export function findCatalogInk(name: string): NamedInk | undefined {
  inksBySearchKey ??= new Map(INK_CATALOG.map((ink) => [getSearchKey(ink.name), ink]));
  return inksBySearchKey.get(getSearchKey(name));
}
