import { createNaturalKey } from '../records/sortKeys';
import { getComparisonKey } from '../validation/parseText';
import type { PlottedMeasurement } from './unifyNorthReference';

function createSearchKey(text: string): string {
  return createNaturalKey(getComparisonKey(text));
}

/** Matches part of a label, ignoring case and accents. Numbers match whole: "S1" is not "S10". */
export function filterByLabel(items: PlottedMeasurement[], filter: string): PlottedMeasurement[] {
  const searchKey = createSearchKey(filter);
  if (searchKey === '') return items;
  return items.filter(({ record }) => createSearchKey(record.label).includes(searchKey));
}
