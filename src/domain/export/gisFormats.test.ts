import times from 'lodash/times';

import { createSampleMeasurement, createSampleShot } from '@/dev/samples/sampleDrafts';

import { createRecordLocation } from '../records/recordFields';
import type { ProjectRecords } from '../records/types';
import { formatDocument } from './exportDocument';
import { createGeoJsonDocument } from './geoJson';
import { createKmlDocument } from './kml';

const KEYS = { id: 'a1', projectId: 'p1' };

function createRecords(overrides?: Parameters<typeof createSampleMeasurement>[0]): ProjectRecords {
  return { measurements: [{ ...createSampleMeasurement(overrides), ...KEYS }], shots: [] };
}

describe('GeoJSON', () => {
  function exportFeatures(records: ProjectRecords) {
    return JSON.parse(formatDocument(createGeoJsonDocument(records, 'Pit "3"'))).features;
  }

  it('writes a point, longitude first, with typed attributes', () => {
    expect(exportFeatures(createRecords({ label: '=1+1' }))).toMatchObject([
      {
        geometry: { type: 'Point', coordinates: [15.158126, 45.542188] },
        properties: { label: '=1+1', strike: 45, trend: null, edited: false, project: 'Pit "3"' },
      },
    ]);
  });

  it('gives a magnetic record true-north rotations', () => {
    const [{ properties }] = exportFeatures(
      createRecords({ northRef: 'magnetic', line: { trend: 135, plunge: 30 } }),
    );

    expect(properties).toMatchObject({ strike: 45, symbol_rotation: 49.9, line_rotation: 139.9 });
  });

  it('keeps a record with no location, without a geometry', () => {
    expect(exportFeatures(createRecords(createRecordLocation(null)))).toMatchObject([
      { geometry: null },
    ]);
  });

  it('includes shots, across several parts', () => {
    const shots = times(1500, () => ({ ...createSampleShot(), ...KEYS }));

    expect(exportFeatures({ ...createRecords(), shots })).toHaveLength(1501);
  });
});

describe('KML', () => {
  function exportKml(records: ProjectRecords) {
    return formatDocument(createKmlDocument(records, 'Ridge'));
  }

  it('writes coordinates longitude first', () => {
    expect(exportKml(createRecords())).toContain('<coordinates>15.158126,45.542188</coordinates>');
  });

  it('rotates the icon to true north', () => {
    expect(exportKml(createRecords({ northRef: 'magnetic' }))).toContain('<heading>49.9</heading>');
  });

  it('escapes markup in a label', () => {
    expect(exportKml(createRecords({ label: '<a> & "b"' }))).toContain(
      '<name>&lt;a&gt; &amp; &quot;b&quot;</name>',
    );
  });

  it('replaces only the characters that XML cannot contain', () => {
    expect(exportKml(createRecords({ label: 'a\u0000🪨' }))).toContain('<name>a\ufffd🪨</name>');
  });
});
