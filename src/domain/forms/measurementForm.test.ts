import {
  createMeasurementFormValues,
  parseMeasurementForm,
  synchronizeLineFields,
} from './measurementForm';

const VALUES = createMeasurementFormValues(
  { kind: 'both', strike: 0, dip: 30, trend: 90, plunge: 30 },
  'strike',
);

it('shows a strike of 0 as a value', () => {
  expect(VALUES.planeAzimuth).toBe('0');
});

it('ignores invalid line fields when the kind is plane', () => {
  expect(parseMeasurementForm({ ...VALUES, kind: 'plane', trend: 'x' }).fields).toMatchObject({
    kind: 'plane',
    trend: null,
  });
});

it('reports every invalid field', () => {
  const { errors } = parseMeasurementForm({ ...VALUES, dip: '95', trend: '' });

  expect(errors).toEqual({ dip: 'Dip must be between 0 and 90', trend: 'Enter the trend' });
});

it('rejects a rake on a horizontal plane', () => {
  const { errors } = parseMeasurementForm({
    ...VALUES,
    dip: '0',
    lineNotation: 'rake',
    rake: '30',
  });

  expect(errors.rake).toBe('A horizontal plane has no rake. Enter a trend.');
});

it('fills in the rake from the trend and plunge', () => {
  expect(synchronizeLineFields(VALUES).rake).toBe('90');
});

it('does not change the line when its rake is only displayed', () => {
  const values = synchronizeLineFields({ ...VALUES, plunge: '32' });

  expect(parseMeasurementForm({ ...values, lineNotation: 'rake' }).fields).toMatchObject({
    trend: 90,
    plunge: 32,
  });
});
