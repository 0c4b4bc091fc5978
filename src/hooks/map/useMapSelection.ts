import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { getItemRecords, type MapItem } from '@/src/domain/map/mapItems';
import type { FieldRecord } from '@/src/domain/records/types';

export interface MapSelection {
  /** The ids of the items of the selected symbol or cluster. */
  itemIds: ReadonlySet<string>;
  /** The records of those items, newest first. */
  records: FieldRecord[];
  /** The record whose summary is shown. */
  openRecord: FieldRecord | null;
  selectItems(items: MapItem[]): void;
  setOpenRecordId(recordId: string | null): void;
}

/** Keeps ids, not records, so that the selection follows edits and deletions. */
export function useMapSelection(items: MapItem[]): MapSelection {
  const [itemIds, setItemIds] = useState<ReadonlySet<string>>(new Set());
  const [openRecordId, setOpenRecordId] = useState<string | null>(null);

  const records = useMemo(() => {
    const selectedItems = items.filter(({ id }) => itemIds.has(id));
    return sortBy(selectedItems.flatMap(getItemRecords), 'capturedAt').reverse();
  }, [itemIds, items]);

  return {
    itemIds,
    records,
    openRecord: records.find(({ id }) => records.length === 1 || id === openRecordId) ?? null,
    setOpenRecordId,
    selectItems(newItems) {
      setItemIds(new Set(newItems.map(({ id }) => id)));
      setOpenRecordId(null);
    },
  };
}
