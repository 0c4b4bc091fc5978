import { View } from 'react-native';

import { formatCount } from '@/src/domain/format/formatCount';
import type { MapSelection } from '@/src/hooks/map/useMapSelection';

import { RecordList } from '../records/RecordList';
import { RecordSummaryCard } from '../records/RecordSummaryCard';
import { IconButton } from '../ui/IconButton';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';

const LIST_HEADER_HEIGHT = 52;
const ROW_HEIGHT = 53;

interface SelectionPanelProps {
  selection: MapSelection;
  /** A side panel shows a record's summary above the list, and a bottom panel in its place. */
  isSidePanel: boolean;
}

export function SelectionPanel({ selection, isSidePanel }: SelectionPanelProps) {
  const { records, openRecord, setOpenRecordId } = selection;
  const hasList = records.length > 1;
  // Half a row shows that the list scrolls.
  const visibleRowCount = Math.min(records.length, isSidePanel ? 8.5 : 3.5);

  function clearSelection(): void {
    selection.selectItems([]);
  }

  return (
    <View className="shrink gap-2">
      {openRecord && (
        <ScrollArea className="shrink grow-0 rounded-card">
          <RecordSummaryCard
            record={openRecord}
            onClose={hasList ? () => setOpenRecordId(null) : clearSelection}
          />
        </ScrollArea>
      )}
      {hasList && (isSidePanel || !openRecord) && (
        <View
          className="shrink-[100]"
          style={{ height: LIST_HEADER_HEIGHT + visibleRowCount * ROW_HEIGHT }}
        >
          <RecordList
            records={records}
            selectedId={openRecord?.id}
            onSelect={setOpenRecordId}
            header={
              <View className="flex-row items-center border-b border-border pl-4">
                <Text role="heading" weight="semibold" className="flex-1">
                  {`${formatCount(records.length, 'record')} here`}
                </Text>
                <IconButton
                  icon="close"
                  label="Close list"
                  variant="plain"
                  color="secondary"
                  onPress={clearSelection}
                />
              </View>
            }
          />
        </View>
      )}
    </View>
  );
}
