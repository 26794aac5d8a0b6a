/** The fewest letters to add, drop, change or swap with a neighbour to turn one text into the other. */
export function editDistance(one: string, other: string): number {
  const rows = [Array.from({ length: other.length + 1 }, (_, column) => column)];
  for (let row = 1; row <= one.length; row++) {
    const [above, cells] = [rows[row - 1]!, [row]];
    for (let column = 1; column <= other.length; column++) {
      const changed = above[column - 1]! + (one[row - 1] === other[column - 1] ? 0 : 1);
      const isSwap = row > 1 && column > 1 && one[row - 1] === other[column - 2] && one[row - 2] === other[column - 1];
      const swapped = isSwap ? rows[row - 2]![column - 2]! + 1 : changed;
      cells.push(Math.min(changed, swapped, above[column]! + 1, cells[column - 1]! + 1));
    }
    rows.push(cells);
  }
  return rows[one.length]![other.length]!;
}
