import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { activeProjectIdAtom } from '@/src/atoms/project';
import { parseText } from '@/src/domain/validation/parseText';

import { useNewestRecords } from '../useRecords';
import { useToast } from '../useToast';

const FIRST_STATION = '1';

interface TraverseValues {
  station: string;
  target: string;
}

export interface TraverseFields {
  values: TraverseValues;
  errors: Partial<TraverseValues>;
  setValues(values: TraverseValues): void;
  /** Makes the target the new station. */
  advanceStation(): void;
}

/** Until the user types, the fields continue from the project's last shot, also after a restart. */
export function useTraverseFields(): TraverseFields {
  const projectId = useAtomValue(activeProjectIdAtom);
  const lastShot = useNewestRecords('shots', 1).data?.at(0);
  const { showToast } = useToast();
  const [typed, setTyped] = useState<{ projectId: string | null; values: TraverseValues }>();

  // Text that was typed before any project existed belongs to the first project.
  if (typed?.projectId === null && projectId !== null) setTyped({ ...typed, projectId });

  const values =
    typed?.projectId === projectId
      ? typed.values
      : { station: lastShot?.station ?? FIRST_STATION, target: lastShot?.target ?? '' };

  function setValues(newValues: TraverseValues): void {
    setTyped({ projectId, values: newValues });
  }

  return {
    values,
    errors: {
      station: parseText(values.station, 'station').error,
      target: parseText(values.target, 'target').error,
    },
    setValues,
    advanceStation() {
      const station = values.target.trim();
      setValues({ station, target: '' });
      showToast({ tone: 'info', message: `Now at station ${station}` });
    },
  };
}
