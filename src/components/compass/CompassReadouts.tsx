import { useAtomValue } from 'jotai';

import { compassAtoms } from '@/src/atoms/instrument';
import { planeNotationAtom } from '@/src/atoms/settings';
import type { CorrectedReading } from '@/src/domain/capture/createDraft';
import { describeLine, describePlane, describeRake } from '@/src/domain/format/describeOrientation';
import {
  formatLine,
  formatPlane,
  LINE_NOTATION_LABEL,
  PLANE_NOTATION_LABELS,
} from '@/src/domain/format/formatAngles';
import {
  computeLineOrientation,
  computePlaneOrientation,
} from '@/src/domain/orientation/deviceOrientation';
import { computeRake, roundLine, roundPlane } from '@/src/domain/orientation/planeGeometry';
import type { MeasurementKind } from '@/src/domain/records/types';
import type { PlaneNotation } from '@/src/domain/settings/settings';

import { type Readout, ReadoutCard, ReadoutGroup } from '../capture/ReadoutCard';

function formatReadouts(
  { reading, north }: CorrectedReading,
  kind: MeasurementKind,
  notation: PlaneNotation,
): { plane: Readout; line: Readout } {
  const plane = roundPlane(computePlaneOrientation(reading.matrix, north.declinationApplied));
  const line = roundLine(computeLineOrientation(reading.matrix, north.declinationApplied));
  const rakeDeg = kind === 'both' ? computeRake(plane, line) : null;

  return {
    plane: { value: formatPlane(plane, notation), description: describePlane(plane, notation) },
    line: {
      value: formatLine(line),
      description: rakeDeg === null ? describeLine(line) : describeRake(rakeDeg),
    },
  };
}

interface CompassReadoutsProps {
  kind: MeasurementKind;
}

export function CompassReadouts({ kind }: CompassReadoutsProps) {
  const notation = useAtomValue(planeNotationAtom);
  const displayedReading = useAtomValue(compassAtoms.displayedReadingAtom);
  const readouts = displayedReading && formatReadouts(displayedReading, kind, notation);

  return (
    <ReadoutGroup>
      <ReadoutCard
        label={PLANE_NOTATION_LABELS[notation]}
        color="primary"
        readout={readouts && readouts.plane}
        isDimmed={kind === 'line'}
      />
      <ReadoutCard
        label={LINE_NOTATION_LABEL}
        color="line"
        readout={readouts && readouts.line}
        isDimmed={kind === 'plane'}
      />
    </ReadoutGroup>
  );
}
