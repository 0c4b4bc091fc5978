import * as fc from 'fast-check';

import { createAngleArbitrary, PROPERTY_OPTIONS } from '@/test/helpers/angleAssertions';

import { computeDistance } from '../drawing/points';
import { createMeasurementAngles } from '../records/recordFields';
import { createSymbolParts } from './symbolGeometry';

function createParts(...parameters: Parameters<typeof createMeasurementAngles>) {
  return createSymbolParts(createMeasurementAngles(...parameters));
}

it('draws strike 000 as a 30 pt line with a 6 pt tick and the dip to the east', () => {
  expect(createParts({ strike: 0, dip: 42 }, null)).toMatchObject([
    { strokePath: 'M0 15L0 -15M0 0L6 0', label: { text: '42', x: 17 } },
  ]);
});

it('draws a vertical plane with a 12 pt crossbar and no number', () => {
  expect(createParts({ strike: 0, dip: 90 }, null)).toEqual([
    { type: 'plane', strokePath: 'M0 15L0 -15M-6 0L6 0' },
  ]);
});

it('draws a horizontal plane the same for any strike', () => {
  expect(createParts({ strike: 70, dip: 0.2 }, null)).toEqual(
    createParts({ strike: 0, dip: 0 }, null),
  );
});

it('draws a line as a 36 pt arrow with the plunge at its tip', () => {
  expect(createParts(null, { trend: 90, plunge: 25 })).toMatchObject([
    { fillPath: expect.stringMatching(/^M36 0L/), label: { text: '25', x: 46 } },
  ]);
});

it('draws a level line with two heads', () => {
  expect(createParts(null, { trend: 90, plunge: 0 })[0].fillPath).toMatch(/^M18 0L.*ZM-18 0L.*Z$/);
});

it('draws a vertical line the same for any trend', () => {
  expect(createParts(null, { trend: 70, plunge: 89.8 })).toEqual(
    createParts(null, { trend: 0, plunge: 90 }),
  );
});

it('keeps the two labels of any Both record apart', () => {
  const property = fc.property(
    createAngleArbitrary(0, 359),
    createAngleArbitrary(0, 359),
    (strike, trend) => {
      const [a, b] = createParts({ strike, dip: 45 }, { trend, plunge: 30 }).flatMap(
        ({ label }) => label ?? [],
      );

      expect(computeDistance(a, b)).toBeGreaterThan(24);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
