export type SortKey = string | number | null;

/**
 * Returns a sorted copy. Null keys come last in both directions, and equal keys keep their order.
 */
export function sortRecords<Item>(
  records: readonly Item[],
  getSortKey: (record: Item) => SortKey,
  isDescending: boolean,
): Item[] {
  const keyedRecords: { key: string | number; record: Item }[] = [];
  const recordsWithoutKey: Item[] = [];
  for (const record of records) {
    const key = getSortKey(record);
    if (key === null) recordsWithoutKey.push(record);
    else keyedRecords.push({ key, record });
  }

  const direction = isDescending ? -1 : 1;
  keyedRecords.sort((a, b) => {
    if (a.key === b.key) return 0;
    return a.key < b.key ? -direction : direction;
  });
  return keyedRecords.map(({ record }) => record).concat(recordsWithoutKey);
}
