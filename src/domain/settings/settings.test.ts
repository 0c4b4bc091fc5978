import { settingsSchema } from './settings';

it('replaces only the invalid fields with their defaults', () => {
  expect(settingsSchema.parse({ locationFormat: 'utm', averagingSec: 9, soundOn: 'no' })).toEqual({
    locationFormat: 'utm',
    declinationMode: 'auto',
    declinationDeg: 0,
    northRef: 'true',
    soundOn: true,
    averagingSec: 0.5,
    appearance: 'system',
    planeNotation: 'strike',
    measurementKind: 'both',
  });
});
