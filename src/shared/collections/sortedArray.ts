/** Compares by UTF-16 code unit, which orders ISO dates and UTC timestamps chronologically. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/**
 * Binary search for the first index at which `predicate` is true, or `items.length`.
 * `predicate` must be false for a prefix of `items` and true for the remainder.
 */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns a copy of ascending `items` with `item` inserted after any equal keys. */
export function insertSorted<Item>(
  items: readonly Item[],
  item: Item,
  getKey: (item: Item) => string,
): Item[] {
  const index = findPartitionIndex(items, other => getKey(other) > getKey(item));
  const result = items.slice();
  result.splice(index, 0, item);
  return result;
}
