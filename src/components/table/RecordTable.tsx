import type { FlashListRef } from '@shopify/flash-list';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { TEXT_VARIANTS } from '@/src/constants/theme';
import { sortRecords } from '@/src/domain/records/sortRecords';
import type { FieldRecord } from '@/src/domain/records/types';
import { useLayout } from '@/src/hooks/useLayout';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';

import { VirtualList } from '../ui/VirtualList';
import { type TableColumn, TIME_COLUMN } from './tableColumns';
import { TableHeader, type TableSort } from './TableHeader';
import { TableRow } from './TableRow';

const ROW_PADDING = 12;
const MIN_WIDE_TABLE_WIDTH = 460;

/** Stretches the columns to fill tableWidth. A narrow table starts with the names and angles. */
function layOutColumns<Item>(columns: TableColumn<Item>[], tableWidth: number, fontScale: number) {
  const textScale = Math.min(fontScale, TEXT_VARIANTS.label.maxScale);
  const scale = Math.max(textScale, (tableWidth - ROW_PADDING) / sumBy(columns, 'width'));
  const isNarrow = tableWidth < MIN_WIDE_TABLE_WIDTH * textScale;
  const orderedColumns = isNarrow ? sortBy(columns, ({ role }) => role === 'detail') : columns;
  return orderedColumns.map((column) => ({ ...column, width: Math.floor(column.width * scale) }));
}

interface RecordTableProps<Item> {
  records: Item[];
  columns: TableColumn<Item>[];
}

export function RecordTable<Item extends FieldRecord>({
  records,
  columns,
}: RecordTableProps<Item>) {
  const { fontScale } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const [sort, setSort] = useState<TableSort>({ columnId: TIME_COLUMN.id, isDescending: true });
  const list = useRef<FlashListRef<Item>>(null);
  const tableWidth = size?.width ?? 0;

  const sortedRecords = useMemo(() => {
    const { getSortKey } = columns.find(({ id }) => id === sort.columnId) ?? TIME_COLUMN;
    return sortRecords(records, getSortKey, sort.isDescending);
  }, [columns, records, sort]);
  const sizedColumns = useMemo(
    () => layOutColumns(columns, tableWidth, fontScale),
    [columns, fontScale, tableWidth],
  );
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <TableRow record={item} columns={sizedColumns} />,
    [sizedColumns],
  );

  function changeSort(newSort: TableSort): void {
    setSort(newSort);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const contentWidth = Math.max(tableWidth, ROW_PADDING + sumBy(sizedColumns, 'width'));

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {size && (
        <ScrollView horizontal bounces={false} persistentScrollbar>
          <View style={{ width: contentWidth, height: size.height }}>
            <TableHeader columns={sizedColumns} sort={sort} onChangeSort={changeSort} />
            <VirtualList ref={list} data={sortedRecords} renderItem={renderRow} />
          </View>
        </ScrollView>
      )}
    </View>
  );
}
