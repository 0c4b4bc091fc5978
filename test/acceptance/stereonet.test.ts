import { fireEvent, screen, within } from '@testing-library/react-native';

import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';
import { createFoldSurvey } from '@/dev/samples/sampleProjects';
import { SvgLabel } from '@/src/components/ui/SvgLabel';
import * as netPlot from '@/src/domain/stereonet/createNetPlot';

import { advanceTime, TABLET_WINDOW } from '../helpers/deviceState';
import { renderApp, SENSOR_STARTUP_MS } from '../helpers/renderApp';
import { openTab, pressButton, pressControl, typeText } from '../helpers/userActions';

const VERTICAL_LINES = ['Dyke', 'Pipe'].map((label) =>
  createSampleMeasurement({ label, plane: null, line: { trend: 0, plunge: 90 } }),
);

async function openStereonet(
  options: Parameters<typeof renderApp>[0] = { records: VERTICAL_LINES },
) {
  const app = await renderApp(options);
  await openTab('Stereonet');
  return app;
}

async function tapNetCenter() {
  fireEvent(screen.getByLabelText(/^Stereonet of/), 'responderRelease', {
    nativeEvent: { locationX: 180, locationY: 249 },
  });
  await advanceTime();
}

it('shows a blank net with a hint when there are no records', async () => {
  await openStereonet({});

  expect(screen.getByLabelText('Stereonet of 0 planes and 0 lines')).toBeOnTheScreen();
  expect(screen.getByText('Capture a plane or a line to plot it here.')).toBeOnTheScreen();
});

it('follows a capture on the Compass tab', async () => {
  await openStereonet({ records: [] });
  await pressButton('Open Compass');
  await advanceTime(SENSOR_STARTUP_MS);

  await pressButton('Capture');
  await openTab('Stereonet');

  expect(screen.getByLabelText('Stereonet of 1 plane and 1 line')).toBeOnTheScreen();
});

it('follows an Undo', async () => {
  await renderApp();
  await pressButton('Capture');
  await openTab('Stereonet');

  await pressButton('Undo');

  expect(screen.getByLabelText('Stereonet of 0 planes and 0 lines')).toBeOnTheScreen();
});

it('hides a layer with its toggle', async () => {
  await openStereonet();

  await pressControl('checkbox', 'Lines 2');

  expect(screen.queryByTestId('net-lines')).toBeNull();
});

describe('selection', () => {
  it('highlights the tapped record and shows its summary', async () => {
    await openStereonet();

    await tapNetCenter();

    expect(screen.getByTestId('net-highlight')).toBeOnTheScreen();
    expect(screen.getByTestId('record-summary')).toHaveTextContent(/Dyke.*Vertical.*45.542188° N/);
  });

  it('steps through overlapping records', async () => {
    await openStereonet();

    await tapNetCenter();
    await tapNetCenter();

    expect(screen.getByTestId('record-summary')).toHaveTextContent(/Pipe/);
  });

  it('does not rebuild the layers', async () => {
    await openStereonet();
    const createPlotSpy = jest.spyOn(netPlot, 'createNetPlot');

    await tapNetCenter();

    expect(createPlotSpy).not.toHaveBeenCalled();
  });

  it('follows an edit from the summary', async () => {
    await openStereonet();
    await tapNetCenter();
    await pressButton('Edit');

    typeText('Plunge', '40');
    await pressButton('Save');

    expect(screen.getByTestId('record-summary')).toHaveTextContent(/000\/40/);
  });

  it('goes from the list to the net on a tablet', async () => {
    await openStereonet({ records: VERTICAL_LINES, windowSize: TABLET_WINDOW });

    await pressButton(/Pipe/);

    expect(screen.getByTestId('net-highlight')).toBeOnTheScreen();
  });

  it('goes from the net to the list on a tablet', async () => {
    await openStereonet({ records: VERTICAL_LINES, windowSize: TABLET_WINDOW });

    await tapNetCenter();

    expect(screen.getByRole('button', { name: /Dyke/ })).toBeSelected();
  });
});

describe('statistics', () => {
  const records = createFoldSurvey({ count: 24, seed: 4, radiusDeg: 0.01 });

  it('are closed by default', async () => {
    await openStereonet({ records });

    expect(screen.queryByText('Fold axis')).toBeNull();
  });

  it('give a fold axis and no mean plane for both limbs of a fold', async () => {
    await openStereonet({ records });

    await pressButton('Statistics');

    expect(screen.getByTestId('net-foldAxis')).toBeOnTheScreen();
    expect(screen.getByText('The poles form a girdle, not a cluster')).toBeOnTheScreen();
  });

  it('give a mean plane and no fold axis when filtered to one limb', async () => {
    await openStereonet({ records });
    await pressButton('Statistics');

    typeText('Filter by label', 'east ');
    await advanceTime();

    expect(screen.getByText(/^N = 12 · κ = /)).toBeOnTheScreen();
    expect(screen.getByText('The poles form one cluster, not a girdle')).toBeOnTheScreen();
  });
});

it('labels the image with the project, the visible layers and the caption, dark on white', async () => {
  await openStereonet({ records: VERTICAL_LINES, settings: { appearance: 'dark' } });
  await pressControl('checkbox', 'Poles 0');

  fireEvent.press(screen.getByRole('button', { name: 'Export image' }));

  const image = screen.getByTestId('export-image', { includeHiddenElements: true });
  expect(
    within(image)
      .UNSAFE_getAllByType(SvgLabel)
      .map(({ props }) => [props.text, props.color]),
  ).toEqual([
    ['Ridge', '#111827'],
    ['N', '#111827'],
    ['Planes (N = 0)', '#111827'],
    ['Lines (N = 2)', '#111827'],
    ['Wulff net · lower hemisphere · true north', '#55606b'],
  ]);
});
