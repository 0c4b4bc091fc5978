import type { LocationState } from '@/src/atoms/location';

interface LocationStateText {
  title: string;
  explanation: string;
}

export const LOCATION_STATE_TEXTS: Record<Exclude<LocationState, 'ready'>, LocationStateText> = {
  searching: {
    title: 'Searching for a fix…',
    explanation:
      'You can capture now. A fix that arrives within 30 seconds is added to the record.',
  },
  approximate: {
    title: 'Approximate location',
    explanation:
      'This fix is worse than 100 m. Allow precise location and find a clear view of the sky.',
  },
  denied: {
    title: 'Location access is denied',
    explanation: 'Records are saved without a location until you allow access.',
  },
  servicesOff: {
    title: 'Location services are off',
    explanation: 'Records are saved without a location until you turn location services on.',
  },
};
