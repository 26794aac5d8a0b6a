type Types = { string: string; number: number; boolean: boolean };

/** Column types by name; a `?` lets the column be null. Every table also has a text `id`. */
export type Columns = Readonly<Record<string, keyof Types | `${keyof Types}?`>>;

export type Table<C extends Columns = Columns> = Readonly<{ name: string; columns: C }>;

export type RowOf<T extends Table> = Readonly<
  { id: string } & {
    [Name in keyof T['columns']]: T['columns'][Name] extends `${infer Type extends keyof Types}?`
      ? Types[Type] | null
      : Types[T['columns'][Name] & keyof Types];
  }
>;

export type AnyRow = Readonly<{ id: string }>;

/** Rows to add or replace, and ids to remove, in one table. */
export type TableChange = Readonly<{ table: Table; put?: readonly AnyRow[]; remove?: readonly string[] }>;

export function defineTable<const C extends Columns>(name: string, columns: C): Table<C> {
  return { name, columns };
}
