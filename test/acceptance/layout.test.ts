import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';

import { advanceTime, setWindowSize, TABLET_WINDOW } from '../helpers/deviceState';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton, typeText } from '../helpers/userActions';

function getDialStyle(testId: string) {
  return getAnimatedStyle(screen.getByTestId(testId, { includeHiddenElements: true }));
}

describe('resizing the window', () => {
  it('keeps the tab', async () => {
    await renderApp();
    await openTab('Theodolite');

    setWindowSize(TABLET_WINDOW);
    await advanceTime();

    expect(screen.getByRole('tab', { name: 'Theodolite' })).toBeSelected();
  });

  it('keeps the typed label', async () => {
    await renderApp();
    typeText('Label', 'S1');

    setWindowSize(TABLET_WINDOW);
    await advanceTime();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('S1');
  });

  it('keeps an open sheet', async () => {
    await renderApp();
    await pressButton(/45.542188° N/);

    setWindowSize(TABLET_WINDOW);
    await advanceTime();

    expect(screen.getByText('Age of fix')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  it('lists a new capture under Recent', async () => {
    await renderApp({ windowSize: TABLET_WINDOW });
    typeText('Label', 'East limb');

    await pressButton('Capture');

    expect(screen.getByRole('button', { name: /East limb/ })).toHaveTextContent(/050\/30/);
  });

  it('shows the table beside the project list', async () => {
    await renderApp({ windowSize: TABLET_WINDOW, records: [createSampleMeasurement()] });

    await openTab('Projects');

    expect(screen.getByLabelText('Options for Ridge')).toBeOnTheScreen();
    expect(screen.getByText('045/30')).toBeOnTheScreen();
  });

  it('lays the arrow along the long axis in landscape', async () => {
    await renderApp({ windowSize: TABLET_WINDOW, sensor: { interfaceRotationDeg: 270 } });

    expect(getDialStyle('line-arrow').transform).toEqual([{ rotate: '90deg' }]);
  });
});

it.each([
  [1, [1, 1]],
  [-1, [1, 1]],
  [10, [1, 0]],
  [-10, [0, 1]],
])(
  'shows the arrowheads for a top edge %i° below level with opacities %j',
  async (rake, expected) => {
    await renderApp({ sensor: { pose: { strike: 0, dip: 90, rake } } });

    expect(['top', 'bottom'].map((end) => getDialStyle(`arrow-head-${end}`).opacity)).toEqual(
      expected,
    );
  },
);

it('hides the bottom tabs while the keyboard is open', async () => {
  await renderApp();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }),
  );
  await advanceTime();

  expect(screen.queryByRole('tab')).toBeNull();
});

it('closes a sheet on the hardware back button', async () => {
  await renderApp();
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('How to measure');
  const [[, handleBackPress]] = addListenerSpy.mock.calls;

  act(() => void handleBackPress());

  expect(screen.queryByText('An overhang')).toBeNull();
});
