import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { locationFormatAtom, planeNotationAtom } from '@/src/atoms/settings';
import { formatRelativeDate } from '@/src/domain/format/formatDate';
import {
  formatNorthMark,
  formatQualityMarks,
  formatRecordLocation,
  formatRecordTitle,
  listFormattedAngles,
} from '@/src/domain/format/formatRecord';
import type { FieldRecord } from '@/src/domain/records/types';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ANGLE_COLORS } from './angleColors';

interface RecordSummaryCardProps {
  record: FieldRecord;
  onClose(): void;
}

export function RecordSummaryCard({ record, onClose }: RecordSummaryCardProps) {
  const navigation = useNavigation();
  const locationFormat = useAtomValue(locationFormatAtom);
  const notation = useAtomValue(planeNotationAtom);
  const marks = [formatNorthMark(record), formatQualityMarks(record)].filter(Boolean).join(' · ');

  return (
    <Card testID="record-summary" className="gap-1 py-3 pl-4 pr-3">
      <Text numberOfLines={2} className="pb-1 pr-9">
        <Text weight="semibold">{formatRecordTitle(record)}</Text>
        <Text
          variant="label"
          color="secondary"
        >{` · ${formatRelativeDate(record.capturedAt)}`}</Text>
      </Text>
      <View className="absolute right-0 top-0">
        <IconButton
          icon="close"
          label="Close summary"
          variant="plain"
          color="secondary"
          onPress={onClose}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {listFormattedAngles(record, notation).map(({ type, label, text }) => (
          <View key={label} accessible>
            <Text
              variant="title"
              weight="bold"
              color={ANGLE_COLORS[type]}
              isNumeric
              className="tracking-[-0.5px]"
            >
              {text}
            </Text>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </View>
        ))}
        <Button
          label="Edit"
          icon="create-outline"
          variant="tinted"
          className="ml-auto"
          onPress={() => navigation.navigate('EditRecord', { recordId: record.id })}
        />
      </View>
      <Text variant="caption" color="secondary" isNumeric>
        {formatRecordLocation(record, locationFormat)}
      </Text>
      {marks !== '' && (
        <Text
          variant="caption"
          weight="semibold"
          color={record.isLowAccuracy ? 'warning' : 'secondary'}
        >
          {marks}
        </Text>
      )}
    </Card>
  );
}
