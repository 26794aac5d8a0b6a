import { atom } from 'jotai';
import { storedTable } from '../db/stored-table';
import { favouritesTable } from '../db/tables/favourites';

/** A row's id is that of a collection's item. */
export const favourites = storedTable(favouritesTable);

/** Undefined until the table has been read. */
export const favouriteIdsAtom = atom((get): ReadonlySet<string> | undefined => {
  const rows = get(favourites.rowsAtom);
  return rows && new Set(rows.map(({ id }) => id));
});

export function setFavourite(id: string, isFavourite: boolean): Promise<boolean> {
  return isFavourite ? favourites.put([{ id, createdAt: Date.now() }]) : favourites.remove([id]);
}
