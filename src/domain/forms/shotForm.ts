import type { TraverseShot } from '../records/types';
import { parseAngle } from '../validation/parseAngle';
import { parseText } from '../validation/parseText';
import { combineResults, type FormResult } from './formResult';

export type ShotFields = Pick<
  TraverseShot,
  'station' | 'target' | 'horizontalAngle' | 'verticalAngle' | 'notes'
>;

export type ShotFormValues = Record<keyof ShotFields, string>;

export function createShotFormValues(shot: ShotFields): ShotFormValues {
  return {
    station: shot.station,
    target: shot.target,
    horizontalAngle: String(shot.horizontalAngle),
    verticalAngle: String(shot.verticalAngle),
    notes: shot.notes,
  };
}

export function parseShotForm(values: ShotFormValues): FormResult<ShotFormValues, ShotFields> {
  return combineResults<ShotFields>({
    station: parseText(values.station, 'station'),
    target: parseText(values.target, 'target'),
    horizontalAngle: parseAngle(values.horizontalAngle, 'horizontalAngle'),
    verticalAngle: parseAngle(values.verticalAngle, 'verticalAngle'),
    notes: parseText(values.notes, 'notes'),
  });
}
