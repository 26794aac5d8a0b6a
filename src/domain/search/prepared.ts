const unmade = new Set<() => unknown>();

/** A table that a query may need. It is made at its first use, unless `prepareNext` has come to it by then. */
export function prepared<Table>(make: () => Table): () => Table {
  let table: Table;
  function get(): Table {
    if (unmade.delete(get)) table = make();
    return table;
  }
  unmade.add(get);
  return get;
}

/** Makes one table ahead of its use, and says whether any is left. */
export function prepareNext(): boolean {
  const [next] = unmade;
  next?.();
  return unmade.size > 0;
}
