import { useAtomValue } from 'jotai';

import { currentFixAtom, fixAgeSecAtom, locationStateAtom } from '@/src/atoms/location';
import { locationFormatAtom } from '@/src/atoms/settings';
import {
  formatAccuracy,
  formatLocation,
  LOCATION_FORMAT_LABELS,
} from '@/src/domain/coordinates/formatLocation';
import { formatAltitude } from '@/src/domain/format/formatRecord';
import { useOpenLocationSettings } from '@/src/hooks/useOpenLocationSettings';
import { useUpdateSettings } from '@/src/hooks/useUpdateSettings';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { LOCATION_STATE_TEXTS } from './locationStates';

interface LocationSheetProps {
  onClose(): void;
}

export function LocationSheet({ onClose }: LocationSheetProps) {
  const fix = useAtomValue(currentFixAtom);
  const fixAgeSec = useAtomValue(fixAgeSecAtom);
  const state = useAtomValue(locationStateAtom);
  const locationFormat = useAtomValue(locationFormatAtom);
  const updateSettings = useUpdateSettings();
  const openSettings = useOpenLocationSettings();

  return (
    <Sheet title="Location" onClose={onClose}>
      {state !== 'ready' && (
        <Card>
          <ListRow
            icon="location-outline"
            tone={state === 'searching' ? 'position' : 'warning'}
            title={LOCATION_STATE_TEXTS[state].title}
            description={LOCATION_STATE_TEXTS[state].explanation}
          />
        </Card>
      )}
      {openSettings && <Button label="Open settings" icon="open-outline" onPress={openSettings} />}
      {fix && (
        <ListCard>
          <DetailRow label={LOCATION_FORMAT_LABELS.latlon} value={formatLocation(fix, 'latlon')} />
          <DetailRow label={LOCATION_FORMAT_LABELS.utm} value={formatLocation(fix, 'utm')} />
          <DetailRow label="Hemisphere" value={fix.lat < 0 ? 'Southern' : 'Northern'} />
          <DetailRow label="Altitude" value={formatAltitude(fix)} />
          <DetailRow
            label="Accuracy"
            value={fix.accuracyM === null ? 'Unknown' : formatAccuracy(fix.accuracyM)}
          />
          <DetailRow label="Age of fix" value={`${fixAgeSec} s`} />
        </ListCard>
      )}
      <Section title="Show locations as (WGS84)">
        <SegmentedControl
          label="Location format"
          options={LOCATION_FORMAT_LABELS}
          value={locationFormat}
          onChange={(format) => updateSettings({ locationFormat: format })}
        />
      </Section>
    </Sheet>
  );
}
