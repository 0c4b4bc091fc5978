import { useAtomValue } from 'jotai';
import { useState } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { InstrumentAtoms } from '@/src/atoms/instrument';
import { useTheme } from '@/src/hooks/useTheme';

import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

function FigureEightDrawing() {
  const { palette } = useTheme();

  return (
    <Svg width={48} height={32} viewBox="-24 -16 48 32">
      <Path
        d="M0 0C8-15 22-11 22 0S8 15 0 0S-22-11-22 0S-8 15 0 0"
        fill="none"
        stroke={palette.warning}
        strokeWidth={2.5}
      />
      <Rect
        x={-5}
        y={-9}
        width={10}
        height={18}
        rx={2.5}
        transform="rotate(32)"
        fill={palette.surface}
        stroke={palette.text}
        strokeWidth={2}
      />
    </Svg>
  );
}

interface CalibrationNoticeProps {
  atoms: InstrumentAtoms;
}

/** Once dismissed, it returns the next time that the heading accuracy becomes low. */
export function CalibrationNotice({ atoms }: CalibrationNoticeProps) {
  const needsCalibration = useAtomValue(atoms.needsCalibrationAtom);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed && !needsCalibration) setIsDismissed(false);
  if (isDismissed || !needsCalibration) return null;

  return (
    <Notice
      color="warning"
      graphic={<FigureEightDrawing />}
      title="Calibrate the compass"
      message="Step away from metal and wave the device in a figure eight."
      actions={
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          onPress={() => setIsDismissed(true)}
        />
      }
    />
  );
}
