import { useRef, useState } from 'react';

import { computeDistance } from '@/src/domain/drawing/points';
import { findRecordsNear, type NetTouch } from '@/src/domain/stereonet/findRecordsNear';

import type { NetFigure } from './useNetFigure';

/** A touch within this fraction of the touch radius from the previous one repeats it. */
const REPEAT_DISTANCE_RATIO = 0.4;

export function useNetSelection({ plot, layers }: NetFigure) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const previousTouch = useRef<NetTouch | null>(null);

  /** Selects the nearest record. A repeated touch steps through the records under it. */
  function selectAtTouch(touch: NetTouch): void {
    const previous = previousTouch.current;
    const isRepeat =
      previous !== null && computeDistance(previous, touch) <= REPEAT_DISTANCE_RATIO * touch.radius;
    previousTouch.current = isRepeat ? previous : touch;

    const ids = findRecordsNear(plot, layers, previousTouch.current);
    const nextIndex = isRepeat && selectedId ? ids.indexOf(selectedId) + 1 : 0;
    setSelectedId(ids.length > 0 ? ids[nextIndex % ids.length] : null);
  }

  return {
    selectedItem: plot.items.find(({ record }) => record.id === selectedId) ?? null,
    setSelectedId,
    selectAtTouch,
  };
}
