import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Measurement } from '@/src/domain/records/types';
import { useImageExport } from '@/src/hooks/stereonet/useImageExport';
import { useNetFigure } from '@/src/hooks/stereonet/useNetFigure';
import { useNetSelection } from '@/src/hooks/stereonet/useNetSelection';

import { OpenCompassButton } from '../capture/OpenCompassButton';
import { RecordList } from '../records/RecordList';
import { RecordSummaryCard } from '../records/RecordSummaryCard';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { HintCard } from '../ui/HintCard';
import { ExportImage } from './ExportImage';
import { InteractiveNet } from './InteractiveNet';
import { LayerToggles } from './LayerToggles';
import { StatisticsPanel } from './StatisticsPanel';
import { StereonetLayout } from './StereonetLayout';

interface StereonetViewProps {
  measurements: Measurement[];
  projectName: string;
}

export function StereonetView({ measurements, projectName }: StereonetViewProps) {
  const [isStatisticsOpen, setIsStatisticsOpen] = useState(false);
  const [labelFilter, setLabelFilter] = useState('');
  const isEmpty = measurements.length === 0;
  const figure = useNetFigure(measurements, isStatisticsOpen && !isEmpty, labelFilter);
  const { plot, statistics } = figure;
  const { selectedItem, setSelectedId, selectAtTouch } = useNetSelection(figure);
  const { exportImage, isExporting, viewRequest } = useImageExport(projectName);
  const newestFirst = useMemo(() => plot.items.map((item) => item.record).reverse(), [plot]);

  const details = (
    <>
      {isEmpty && (
        <HintCard message="Capture a plane or a line to plot it here.">
          <OpenCompassButton />
        </HintCard>
      )}
      {!isEmpty && !selectedItem && !statistics && (
        <HintCard
          icon="locate-outline"
          message={'Tap a symbol to see its record.\nTap again for the next one there.'}
        />
      )}
      {selectedItem && (
        <RecordSummaryCard record={selectedItem.record} onClose={() => setSelectedId(null)} />
      )}
      {statistics && (
        <StatisticsPanel
          statistics={statistics}
          labelFilter={labelFilter}
          onChangeFilter={setLabelFilter}
        />
      )}
    </>
  );

  const actions = (
    <Columns className="gap-2">
      <Button
        label="Statistics"
        accessibilityLabel={statistics ? 'Hide statistics' : 'Statistics'}
        icon={statistics ? 'chevron-down' : 'analytics-outline'}
        variant={statistics ? 'filled' : 'outlined'}
        isDisabled={isEmpty}
        onPress={() => setIsStatisticsOpen(!isStatisticsOpen)}
      />
      <Button
        label="Export image"
        icon="share-outline"
        variant="outlined"
        isDisabled={isEmpty}
        isBusy={isExporting}
        onPress={exportImage}
      />
    </Columns>
  );

  return (
    <View className="flex-1 overflow-hidden">
      {viewRequest && (
        <ExportImage figure={figure} title={projectName} onReady={viewRequest.resolve} />
      )}
      <StereonetLayout
        toggles={<LayerToggles plot={plot} />}
        net={<InteractiveNet figure={figure} selectedItem={selectedItem} onTouch={selectAtTouch} />}
        details={details}
        recordList={
          newestFirst.length > 0 && (
            <RecordList
              records={newestFirst}
              selectedId={selectedItem?.record.id}
              onSelect={setSelectedId}
            />
          )
        }
        actions={actions}
      />
    </View>
  );
}
