import { useAtomValue } from 'jotai';

import { locationFormatAtom } from '@/src/atoms/settings';
import { formatDeclination, formatDeviation } from '@/src/domain/format/formatAngles';
import { formatDateTime } from '@/src/domain/format/formatDate';
import { formatAltitude, formatRecordLocation } from '@/src/domain/format/formatRecord';
import { NORTH_REF_LABELS } from '@/src/domain/north/northReference';
import type { FieldRecord } from '@/src/domain/records/types';

import { DetailRow } from '../ui/DetailRow';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';

function describeDeclination({ northRef, declinationApplied }: FieldRecord): string {
  return northRef === 'true' && declinationApplied !== null
    ? formatDeclination(declinationApplied)
    : 'Not applied';
}

function describeSteadiness({ rmsDeviationDeg, isLowAccuracy }: FieldRecord): string {
  if (rmsDeviationDeg === null) return 'None (typed reading)';
  return formatDeviation(rmsDeviationDeg) + (isLowAccuracy ? ' · Low accuracy' : '');
}

interface RecordDetailsProps {
  record: FieldRecord;
}

export function RecordDetails({ record }: RecordDetailsProps) {
  const locationFormat = useAtomValue(locationFormatAtom);

  return (
    <Section title="Details">
      <ListCard>
        <DetailRow label="Time" value={formatDateTime(record.capturedAt)} />
        <DetailRow label="Location" value={formatRecordLocation(record, locationFormat)} />
        {record.altitude !== null && <DetailRow label="Altitude" value={formatAltitude(record)} />}
        <DetailRow label="North reference" value={NORTH_REF_LABELS[record.northRef]} />
        <DetailRow label="Declination" value={describeDeclination(record)} />
        <DetailRow label="Steadiness" value={describeSteadiness(record)} />
        {record.editedAt !== null && (
          <DetailRow label="Edited" value={formatDateTime(record.editedAt)} />
        )}
      </ListCard>
    </Section>
  );
}
