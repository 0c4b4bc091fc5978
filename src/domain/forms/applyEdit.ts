import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { FieldRecord } from '../records/types';
import type { MeasurementFields } from './measurementForm';
import type { ShotFields } from './shotForm';

const TEXT_FIELD_NAMES = ['label', 'station', 'target', 'notes'];

export type EditableFields = MeasurementFields | ShotFields;

interface Edit {
  /** The record as the form showed it. */
  original: FieldRecord;
  fields: EditableFields;
  projectId: string;
  editedAt: Date;
}

/**
 * Returns storedRecord with the edit applied. A move alone does not set editedAt.
 *
 * A late fix can convert storedRecord to true north while the form is open. Unchanged angles then
 * keep that correction, and changed angles keep the north reference that the form showed.
 */
export function applyEdit(
  storedRecord: FieldRecord,
  { original, fields, projectId, editedAt }: Edit,
): FieldRecord {
  if (isMatch(original, fields)) return { ...storedRecord, projectId };

  const angles = omit(fields, TEXT_FIELD_NAMES);
  const angleChanges = isMatch(original, angles)
    ? {}
    : { ...angles, northRef: original.northRef, declinationApplied: original.declinationApplied };

  return {
    ...storedRecord,
    ...pick(fields, TEXT_FIELD_NAMES),
    ...angleChanges,
    projectId,
    editedAt: editedAt.toISOString(),
  };
}
