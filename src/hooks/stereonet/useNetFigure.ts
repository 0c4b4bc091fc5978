import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo } from 'react';

import { layerVisibilityAtom } from '@/src/atoms/stereonet';
import type { Measurement } from '@/src/domain/records/types';
import { computeNetStatistics, type NetStatistics } from '@/src/domain/statistics/netStatistics';
import {
  createNetPlot,
  type LayerVisibility,
  type NetPlot,
} from '@/src/domain/stereonet/createNetPlot';
import { filterByLabel } from '@/src/domain/stereonet/filterByLabel';
import { formatCaption } from '@/src/domain/stereonet/formatCaption';
import { unifyNorthReference } from '@/src/domain/stereonet/unifyNorthReference';

/** Everything that the screen and the exported image both draw. */
export interface NetFigure {
  plot: NetPlot;
  layers: LayerVisibility;
  statistics: NetStatistics | null;
  captionLines: string[];
}

/** The label filter applies only while the statistics are shown. */
export function useNetFigure(
  measurements: Measurement[],
  hasStatistics: boolean,
  typedFilter: string,
): NetFigure {
  const layers = useAtomValue(layerVisibilityAtom);
  const labelFilter = useDeferredValue(hasStatistics ? typedFilter.trim() : '');
  const unified = useMemo(() => unifyNorthReference(measurements), [measurements]);
  const plot = useMemo(
    () => createNetPlot(filterByLabel(unified.items, labelFilter)),
    [labelFilter, unified],
  );
  const statistics = useMemo(
    () => (hasStatistics ? computeNetStatistics(plot.planes, plot.lines) : null),
    [hasStatistics, plot],
  );

  const captionLines = formatCaption(unified, plot, { layers, labelFilter });
  return { plot, layers, statistics, captionLines };
}
