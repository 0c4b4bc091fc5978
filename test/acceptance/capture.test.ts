import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { advanceTime } from '../helpers/deviceState';
import { renderApp, ZERO_DECLINATION } from '../helpers/renderApp';
import { pressButton, selectOption, typeText } from '../helpers/userActions';

const OTHER_POSE = { strike: 200, dip: 70, rake: 90 };

function getCaptureButton() {
  return screen.getByRole('button', { name: 'Capture' });
}

describe('averaging window', () => {
  it('ends at touch-down, however long the press', async () => {
    const app = await renderApp({ settings: ZERO_DECLINATION });

    fireEvent(getCaptureButton(), 'pressIn');
    app.sensorSource.pose = OTHER_POSE;
    await advanceTime(4000);
    fireEvent(getCaptureButton(), 'pressOut');
    await pressButton('Capture');

    expect(app.readMeasurements()).toMatchObject([{ strike: 45, dip: 30 }]);
  });

  it('is not taken from an earlier touch that was cancelled', async () => {
    const app = await renderApp({ settings: ZERO_DECLINATION });
    fireEvent(getCaptureButton(), 'pressIn');
    fireEvent(getCaptureButton(), 'pressOut');
    app.sensorSource.pose = OTHER_POSE;
    await advanceTime(1000);

    await pressButton('Capture');

    expect(app.readMeasurements()).toMatchObject([{ strike: 200, dip: 70 }]);
  });

  it('is awaited when the press comes before it is full', async () => {
    const app = await renderApp({ settings: { averagingSec: 2 } });

    await pressButton('Capture');
    expect(app.readMeasurements()).toHaveLength(0);

    await advanceTime(1500);
    expect(app.readMeasurements()).toHaveLength(1);
  });
});

describe('confirmation', () => {
  it('gives five records, five sounds and one project for five quick presses', async () => {
    const app = await renderApp();

    times(5, () => fireEvent.press(getCaptureButton()));
    await advanceTime();

    expect(app.readMeasurements()).toHaveLength(5);
    expect(app.captureSound.play).toHaveBeenCalledTimes(5);
    expect(app.readProjects()).toHaveLength(1);
  });

  it('is only haptic when the sound is off', async () => {
    const app = await renderApp({ settings: { soundOn: false } });

    await pressButton('Capture');

    expect(app.captureSound.play).not.toHaveBeenCalled();
    expect(app.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('holds the saved values in the readouts for a second', async () => {
    const app = await renderApp({ settings: ZERO_DECLINATION });
    await pressButton('Capture');
    app.sensorSource.pose = OTHER_POSE;

    await advanceTime(600);
    expect(screen.getByText('045/30')).toBeOnTheScreen();

    await advanceTime(300);
    expect(screen.getByText('200/70')).toBeOnTheScreen();
  });

  it('removes only the record that the toast names on Undo', async () => {
    const app = await renderApp({ settings: ZERO_DECLINATION });
    await pressButton('Capture');
    app.sensorSource.pose = OTHER_POSE;
    await advanceTime(1000);
    await pressButton('Capture');
    expect(screen.getByText('Saved 200/70 · 290/70')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(app.readMeasurements()).toMatchObject([{ strike: 45 }]);
  });

  it('offers Undo for five seconds', async () => {
    await renderApp();
    await pressButton('Capture');

    await advanceTime(4600);
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await advanceTime(300);
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('low accuracy', () => {
  it('shows the Calibrate badge and prompt, in preference to No fix', async () => {
    await renderApp({ sensor: { headingAccuracy: 'low' }, location: { fix: null } });

    expect(screen.getByText('Calibrate')).toBeOnTheScreen();
    expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
    expect(screen.queryByText('No fix')).toBeNull();
  });

  it('is recorded when the heading accuracy is low', async () => {
    const app = await renderApp({ sensor: { headingAccuracy: 'low' } });

    await pressButton('Capture');

    expect(app.readMeasurements()).toMatchObject([
      { isLowAccuracy: 1, notes: 'Low accuracy: compass needed calibration.' },
    ]);
  });

  it('is recorded when the device is moving', async () => {
    const app = await renderApp();
    app.sensorSource.pose = { strike: 55, dip: 30, rake: 52 };
    await advanceTime(250);

    await pressButton('Capture');

    expect(app.readMeasurements()).toMatchObject([
      { isLowAccuracy: 1, notes: 'Low accuracy: device was moving.' },
    ]);
  });
});

describe('inputs', () => {
  it('stores no plane in Line mode', async () => {
    const app = await renderApp({ settings: ZERO_DECLINATION });
    await selectOption('Line');

    await pressButton('Capture');

    expect(app.readMeasurements()).toMatchObject([
      { kind: 'line', strike: null, dip: null, dipDirection: null, trend: 92.9, plunge: 23.2 },
    ]);
  });

  it('gives the direction in words in Line mode', async () => {
    await renderApp({ settings: { measurementKind: 'line' } });

    expect(screen.getByText('Plunges east')).toBeOnTheScreen();
  });

  it('shows the rake in Both mode', async () => {
    await renderApp();

    expect(screen.getByText('Rake 52° from strike')).toBeOnTheScreen();
  });

  it('remembers the measure type after a restart', async () => {
    const app = await renderApp();
    await selectOption('Line');

    await app.restartApp();

    expect(screen.getByRole('radio', { name: 'Line' })).toBeChecked();
  });

  it('keeps the trimmed label until it is cleared', async () => {
    const app = await renderApp();
    typeText('Label', ' S1 ');

    await pressButton('Capture');
    await pressButton('Capture');
    await pressButton('Clear label');
    await pressButton('Capture');

    expect(app.readMeasurements().map(({ label }) => label)).toEqual(['S1', 'S1', '']);
  });

  it('names the limit when the label is too long', async () => {
    const app = await renderApp();
    typeText('Label', 'x'.repeat(41));

    await pressButton('Capture');

    expect(
      screen.getByText(/Nothing saved. Label can have at most 40 characters/),
    ).toBeOnTheScreen();
    expect(app.readMeasurements()).toEqual([]);
  });
});
