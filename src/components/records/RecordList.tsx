import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { FieldRecord } from '@/src/domain/records/types';

import { Card } from '../ui/Card';
import { VirtualList } from '../ui/VirtualList';
import { RecordRow } from './RecordRow';

interface RecordListProps {
  records: FieldRecord[];
  header?: ReactNode;
  selectedId?: string;
  onSelect(recordId: string): void;
}

/** Fills the available height, and scrolls to a record that was selected outside of the list. */
export function RecordList({ records, header, selectedId, onSelect }: RecordListProps) {
  const list = useRef<FlashListRef<FieldRecord>>(null);
  const pressedId = useRef<string>(undefined);

  useEffect(() => {
    if (selectedId === pressedId.current) return;
    pressedId.current = undefined;
    const index = records.findIndex(({ id }) => id === selectedId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [records, selectedId]);

  return (
    <Card className="min-h-28 grow">
      {/* Absolute, because the list needs a bounded height to virtualise its rows. */}
      <View className="absolute inset-0">
        {header}
        <VirtualList
          ref={list}
          data={records}
          extraData={selectedId}
          renderItem={({ item }) => (
            <RecordRow
              record={item}
              isSelected={item.id === selectedId}
              onPress={() => {
                pressedId.current = item.id;
                onSelect(item.id);
              }}
            />
          )}
        />
      </View>
    </Card>
  );
}
