import { useAtomValue } from 'jotai';

import { hasCurrentFixAtom } from '@/src/atoms/location';
import { declinationAtom } from '@/src/atoms/north';
import { settingsAtom } from '@/src/atoms/settings';
import { formatDeclination } from '@/src/domain/format/formatAngles';
import { isMagneticModelExpired } from '@/src/domain/north/magneticModel';
import { NORTH_REF_LABELS } from '@/src/domain/north/northReference';
import type { Settings } from '@/src/domain/settings/settings';
import { ANGLE_RANGES } from '@/src/domain/validation/parseAngle';

import { Chip } from '../ui/Chip';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ChoiceSetting } from './ChoiceSetting';
import { ManualDeclinationField } from './ManualDeclinationField';

export function NorthSection() {
  const { northRef, declinationMode, declinationDeg: manualDeg } = useAtomValue(settingsAtom);
  const declinationDeg = useAtomValue(declinationAtom);
  const hasCurrentFix = useAtomValue(hasCurrentFixAtom);
  const isManual = declinationMode === 'manual';

  function describeSource(): string {
    if (isManual) return 'The value that you entered';
    if (declinationDeg === null) {
      return 'No position in the last 24 hours, so readings are magnetic. Choose Manual to enter it.';
    }
    return `World Magnetic Model at your ${hasCurrentFix ? 'current' : 'last known'} position`;
  }

  /** Manual mode starts from the model's value, because its default of 0 would be wrong. */
  function getInitialManualValue(): Partial<Settings> {
    const isInRange =
      declinationDeg !== null && Math.abs(declinationDeg) <= ANGLE_RANGES.declination.max;
    return manualDeg === 0 && isInRange ? { declinationDeg } : {};
  }

  return (
    <Section title="North">
      <ListCard>
        <ChoiceSetting
          name="northRef"
          options={NORTH_REF_LABELS}
          icon="navigate-outline"
          title="North reference"
          description={`New readings are ${northRef === 'true' ? '' : 'not '}corrected for declination`}
        />
        <ChoiceSetting
          name="declinationMode"
          options={{ auto: 'Automatic', manual: 'Manual' }}
          getRelatedChanges={getInitialManualValue}
          icon="magnet-outline"
          title="Magnetic declination"
          description={describeSource()}
          accessory={
            declinationDeg !== null && (
              <Chip label={formatDeclination(declinationDeg)} tone="primary" />
            )
          }
        >
          {isManual && <ManualDeclinationField />}
          {!isManual && isMagneticModelExpired(new Date()) && (
            <Text variant="label" color="warning">
              The magnetic model has expired, so this is an estimate. Update Dipmark or enter the
              declination yourself.
            </Text>
          )}
        </ChoiceSetting>
      </ListCard>
    </Section>
  );
}
