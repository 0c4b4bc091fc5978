import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { planeNotationAtom } from '@/src/atoms/settings';
import { formatRelativeDate } from '@/src/domain/format/formatDate';
import { formatRecordTitle, listFormattedAngles } from '@/src/domain/format/formatRecord';
import type { FieldRecord } from '@/src/domain/records/types';
import { useLayout } from '@/src/hooks/useLayout';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ANGLE_COLORS } from './angleColors';

interface RecordRowProps {
  record: FieldRecord;
  isSelected?: boolean;
  onPress(): void;
}

export function RecordRow({ record, isSelected = false, onPress }: RecordRowProps) {
  const notation = useAtomValue(planeNotationAtom);
  const { hasLargeText } = useLayout();

  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className={`border-l-4 px-3 py-2 ${hasLargeText ? 'flex-col items-start' : 'flex-row items-center gap-2'} ${isSelected ? 'border-position bg-position/10' : 'border-transparent bg-transparent'}`}
    >
      <View className="shrink grow">
        <Text weight="medium" numberOfLines={1}>
          {formatRecordTitle(record)}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {formatRelativeDate(record.capturedAt)}
        </Text>
      </View>
      {/* The plane keeps the left column and the line the right one, so that rows align. */}
      <View className="min-w-36 flex-row justify-between gap-3">
        {listFormattedAngles(record, notation).map(({ type, label, text }) => (
          <View key={label} className={type === 'line' ? 'ml-auto' : 'ml-0'}>
            <Text weight="semibold" color={ANGLE_COLORS[type]} isNumeric>
              {text}
            </Text>
            <Text variant="tab" color="secondary" className="pt-0.5">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}
