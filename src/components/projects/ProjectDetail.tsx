import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { locationFormatAtom, planeNotationAtom } from '@/src/atoms/settings';
import { formatInteger } from '@/src/domain/format/formatCount';
import { getRecordCount } from '@/src/domain/format/formatProject';
import type { ProjectRecords, ProjectSummary, RecordType } from '@/src/domain/records/types';
import { useRecords } from '@/src/hooks/useRecords';

import { OpenCompassButton } from '../capture/OpenCompassButton';
import { RecordTable } from '../table/RecordTable';
import { createMeasurementColumns, createShotColumns } from '../table/tableColumns';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SegmentedControl } from '../ui/SegmentedControl';

function ProjectTable({
  records,
  recordType,
}: {
  records: ProjectRecords;
  recordType: RecordType;
}) {
  const navigation = useNavigation();
  const locationFormat = useAtomValue(locationFormatAtom);
  const notation = useAtomValue(planeNotationAtom);
  const measurementColumns = useMemo(
    () => createMeasurementColumns(locationFormat, notation),
    [locationFormat, notation],
  );
  const shotColumns = useMemo(() => createShotColumns(locationFormat), [locationFormat]);

  if (recordType === 'measurements') {
    return records.measurements.length > 0 ? (
      <RecordTable key={recordType} records={records.measurements} columns={measurementColumns} />
    ) : (
      <EmptyState icon="compass-outline" title="No data yet — capture on the Compass tab.">
        <OpenCompassButton />
      </EmptyState>
    );
  }

  return records.shots.length > 0 ? (
    <RecordTable key={recordType} records={records.shots} columns={shotColumns} />
  ) : (
    <EmptyState icon="telescope-outline" title="No shots yet — capture on the Theodolite tab.">
      <Button
        label="Open Theodolite"
        icon="telescope-outline"
        onPress={() => navigation.navigate('Theodolite', { screen: 'TabRoot', pop: true })}
      />
    </EmptyState>
  );
}

interface ProjectDetailProps {
  project: ProjectSummary;
  onExport(): void;
}

export function ProjectDetail({ project, onExport }: ProjectDetailProps) {
  const navigation = useNavigation();
  const query = useRecords(project.id);
  const hasOnlyShots = project.measurementCount === 0 && project.shotCount > 0;
  const [recordType, setRecordType] = useState<RecordType>(hasOnlyShots ? 'shots' : 'measurements');

  return (
    <View className="flex-1 gap-3">
      <SegmentedControl
        label="Record type"
        options={{
          measurements: `Measurements ${formatInteger(project.measurementCount)}`,
          shots: `Traverse shots ${formatInteger(project.shotCount)}`,
        }}
        value={recordType}
        onChange={setRecordType}
      />
      <Card className="flex-1">
        <QueryBoundary query={query} subject="records">
          {(records) => <ProjectTable records={records} recordType={recordType} />}
        </QueryBoundary>
      </Card>
      <Columns>
        <Button
          label="Add reading"
          icon="add"
          variant="outlined"
          onPress={() => navigation.navigate('AddReading', { projectId: project.id })}
        />
        <Button
          label="Export"
          icon="share-outline"
          isDisabled={getRecordCount(project) === 0}
          onPress={onExport}
        />
      </Columns>
    </View>
  );
}
