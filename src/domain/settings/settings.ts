import { z } from 'zod';

import { MAX_AVERAGING_SEC, MIN_AVERAGING_SEC } from '../../constants/limits';
import { ANGLE_RANGES } from '../validation/parseAngle';

/** Each missing or invalid field falls back to its own default. */
export const settingsSchema = z.object({
  locationFormat: z.enum(['latlon', 'utm']).catch('latlon'),
  declinationMode: z.enum(['auto', 'manual']).catch('auto'),
  declinationDeg: z
    .number()
    .min(ANGLE_RANGES.declination.min)
    .max(ANGLE_RANGES.declination.max)
    .catch(0),
  northRef: z.enum(['true', 'magnetic']).catch('true'),
  soundOn: z.boolean().catch(true),
  averagingSec: z.number().min(MIN_AVERAGING_SEC).max(MAX_AVERAGING_SEC).catch(0.5),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  planeNotation: z.enum(['strike', 'dipDirection']).catch('strike'),
  measurementKind: z.enum(['plane', 'line', 'both']).catch('both'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The azimuth that is written before the dip. */
export type PlaneNotation = Settings['planeNotation'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
