import * as fc from 'fast-check';
import times from 'lodash/times';
import Papa from 'papaparse';

import { createSampleMeasurement, createSampleShot } from '@/dev/samples/sampleDrafts';
import { PROPERTY_OPTIONS } from '@/test/helpers/angleAssertions';

import { createRecordLocation } from '../records/recordFields';
import { formatMeasurementsCsv } from './csv';
import { formatDocument } from './exportDocument';
import { EXPORT_FORMATS } from './exportFormats';

const KEYS = { id: 'a1', projectId: 'p1' };

function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

function exportRow(overrides: Parameters<typeof createSampleMeasurement>[0]) {
  return parseCsv(
    formatMeasurementsCsv([{ ...createSampleMeasurement(overrides), ...KEYS }], 'Ridge'),
  )[0];
}

it('writes the measurement columns, with a byte-order mark and CRLF', () => {
  const record = {
    ...createSampleMeasurement({ label: 'S0', line: { trend: 135, plunge: 30 } }),
    ...KEYS,
  };

  expect(formatMeasurementsCsv([record], 'Ridge')).toBe(
    '\ufeffcaptured_at,kind,label,strike,dip,dip_direction,trend,plunge,rake,horizontal,north_ref,declination,azimuth_raw,latitude,longitude,accuracy_m,altitude_m,altitude_datum,utm_zone,easting,northing,epsg,rms_deviation_deg,low_accuracy,edited,edited_at,notes,project,id,capture_method\r\n' +
      '2027-01-09T10:00:00.000Z,both,S0,45.0,30.0,135.0,135.0,30.0,90.0,false,true,4.9,92.1,45.542188,15.158126,4.00,412.0,msl,33T,512345,5043196,32633,0.3,false,false,,,Ridge,a1,sensor\r\n',
  );
});

it('writes the traverse columns', () => {
  const shots = [{ ...createSampleShot({ verticalAngle: -20 }), ...KEYS }];

  expect(
    formatDocument(EXPORT_FORMATS.traverseCsv.createDocument({ measurements: [], shots }, 'Ridge')),
  ).toBe(
    '\ufeffcaptured_at,station,target,horizontal_angle,vertical_angle,north_ref,declination,latitude,longitude,accuracy_m,altitude_m,altitude_datum,utm_zone,easting,northing,epsg,rms_deviation_deg,low_accuracy,edited,edited_at,notes,project,id\r\n' +
      '2027-01-09T10:00:00.000Z,1,2,214.6,-20.0,true,4.9,45.542188,15.158126,4.00,412.0,msl,33T,512345,5043196,32633,0.3,false,false,,,Ridge,a1\r\n',
  );
});

it('writes null as an empty cell and 0 as a number', () => {
  expect(exportRow({ plane: { strike: 0, dip: 0 }, ...createRecordLocation(null) })).toMatchObject({
    strike: '0.0',
    horizontal: 'true',
    trend: '',
    latitude: '',
    easting: '',
  });
});

it('never writes a negative zero', () => {
  expect(exportRow({ altitude: -0.01 }).altitude_m).toBe('0.0');
});

it('marks an edited row', () => {
  expect(exportRow({ editedAt: '2027-01-09T11:00:00.000Z' })).toMatchObject({
    edited: 'true',
    edited_at: '2027-01-09T11:00:00.000Z',
  });
});

it.each(['=1+1', '+1', '-2 level', '@home', '\tx', '\rx'])(
  'prefixes the formula-like label %j',
  (label) => {
    expect(exportRow({ label }).label).toBe(`'${label}`);
  },
);

it('round-trips commas, quotes, line breaks and CJK text', () => {
  const notes = 'Fault, "main"\r\nsecond line\n断层';

  expect(exportRow({ notes }).notes).toBe(notes);
});

it('round-trips any notes', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
    expect(exportRow({ notes: `x${text}` }).notes).toBe(`x${text}`);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('writes every row of a file with several parts', () => {
  const records = times(2500, () => ({ ...createSampleMeasurement(), ...KEYS }));

  expect(parseCsv(formatMeasurementsCsv(records, 'Ridge'))).toHaveLength(2500);
});
