import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import type { InstrumentAtoms } from '@/src/atoms/instrument';
import { hasCurrentFixAtom } from '@/src/atoms/location';
import { northCorrectionAtom } from '@/src/atoms/north';
import { settingsAtom } from '@/src/atoms/settings';
import { formatDeclination, formatDeviation } from '@/src/domain/format/formatAngles';

import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';

const MAX_STEADY_DEVIATION_DEG = 2;

interface StatusRowProps {
  atoms: InstrumentAtoms;
}

function StatusBadge({ atoms }: StatusRowProps) {
  const isUnavailable = useAtomValue(atoms.isUnavailableAtom);
  const needsCalibration = useAtomValue(atoms.needsCalibrationAtom);
  const hasFix = useAtomValue(hasCurrentFixAtom);

  if (isUnavailable) return <Chip label="No sensors" tone="danger" icon="close-circle" />;
  if (needsCalibration) return <Chip label="Calibrate" tone="warning" icon="warning" />;
  if (!hasFix) return <Chip label="No fix" tone="warning" icon="location" />;
  return <Chip label="OK" tone="primary" icon="checkmark-circle" />;
}

function SteadinessChip({ atoms }: StatusRowProps) {
  const reading = useAtomValue(atoms.liveReadingAtom);
  const isUnavailable = useAtomValue(atoms.isUnavailableAtom);

  if (isUnavailable) return null;
  if (!reading) return <Chip label="Starting…" />;
  if (reading.isMoving) return <Chip label="Moving" tone="warning" />;

  const deviation = formatDeviation(reading.rmsDeviationDeg);
  return reading.rmsDeviationDeg > MAX_STEADY_DEVIATION_DEG ? (
    <Chip label={`Shaky ${deviation}`} tone="warning" />
  ) : (
    <Chip label={`Steady ${deviation}`} />
  );
}

function NorthChip() {
  const navigation = useNavigation();
  const { northRef, declinationApplied } = useAtomValue(northCorrectionAtom);
  const isDeclinationMissing = useAtomValue(settingsAtom).northRef !== northRef;
  const label =
    northRef === 'true' ? `True N · ${formatDeclination(declinationApplied)}` : 'Magnetic N';

  return (
    <Touchable
      aria-label={`${label}, set declination`}
      onPress={() => navigation.navigate('Settings')}
      className="ml-auto min-h-12 justify-center"
    >
      {isDeclinationMissing ? (
        <Chip label={label} tone="warning" icon="create-outline" />
      ) : (
        <Chip label={label} />
      )}
    </Touchable>
  );
}

export function StatusRow({ atoms }: StatusRowProps) {
  return (
    <View className="-mb-1 -mt-2 flex-row flex-wrap items-center gap-x-1">
      <View className="min-h-12 flex-row items-center gap-1">
        <StatusBadge atoms={atoms} />
        <SteadinessChip atoms={atoms} />
      </View>
      <NorthChip />
    </View>
  );
}
