import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';
import { NativeMapSurface } from '@/src/components/map/surfaces/NativeMapSurface';
import { TileMapSurface } from '@/src/components/map/surfaces/TileMapSurface';
import * as clustering from '@/src/domain/map/clusterPoints';

import { advanceTime } from '../helpers/deviceState';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

jest.mock('react-native-maps', () => jest.requireActual('../fakes/fakeNativeMaps'));

const SYMBOL_LABEL = 'Plane, 045/30';

async function openMap(MapSurface: typeof TileMapSurface) {
  await renderApp({ records: [createSampleMeasurement()], services: { MapSurface } });
  await openTab('Map');
}

describe('NativeMapSurface', () => {
  beforeEach(() => openMap(NativeMapSurface));

  it('keeps north up, with no base map', () => {
    expect(screen.getByTestId('native-map').props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      mapType: Platform.select({ ios: 'standard', android: 'none' }),
    });
  });

  it('reads tiles only from the app’s cache, above the grid', () => {
    expect(screen.getAllByTestId('url-tile').map(({ props }) => props)).toMatchObject([
      { shouldReplaceMapContent: true, zIndex: -2 },
      { offlineMode: true, tileCachePath: 'file:///cache/tiles', maximumNativeZ: 19, zIndex: -1 },
    ]);
  });

  it('refreshes the mounted tile overlay after a batch of downloads', async () => {
    const [, overlay] = screen.getAllByTestId('url-tile');
    expect(overlay.props.urlTemplate).toMatch(/revision=0$/);

    await advanceTime(1000);

    expect(overlay.props.urlTemplate).toMatch(/revision=[1-9]\d*$/);
  });

  it('centres a marker on its record', () => {
    expect(screen.getByLabelText(SYMBOL_LABEL).props).toMatchObject({
      coordinate: { latitude: 45.542188, longitude: 15.158126 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it('draws the accuracy circle in metres', () => {
    expect(screen.getByTestId('native-circle').props.radius).toBe(4);
  });

  it.each([
    ['marker-press', 1],
    ['press', 0],
  ])('after a map event with action "%s", shows %i summaries', async (action, expectedCount) => {
    await pressButton(SYMBOL_LABEL);

    fireEvent.press(screen.getByTestId('native-map'), { nativeEvent: { action } });

    expect(screen.queryAllByTestId('record-summary')).toHaveLength(expectedCount);
  });
});

describe('TileMapSurface', () => {
  beforeEach(() => openMap(TileMapSurface));

  /** Returns the record's offset from the centre of the map, in whole points. */
  function getSymbolOffset() {
    const [, marker] = screen.getAllByTestId('map-marker');
    const [{ translateX }, { translateY }] = getAnimatedStyle(marker).transform;
    return [translateX, translateY].map((value) => Math.round(value) + 0);
  }

  async function performGesture(testId: string, events: object[]) {
    fireGestureHandler(getByGestureTestId(testId), [{ state: State.BEGAN }, ...events]);
    await advanceTime(1000);
  }

  function panMap(translationX: number, velocityX: number) {
    return performGesture('map-pan', [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]);
  }

  it('opens with the record at the centre', () => {
    expect(getSymbolOffset()).toEqual([0, 0]);
  });

  it('follows a pan', async () => {
    await panMap(50, 0);

    expect(getSymbolOffset()).toEqual([50, 0]);
  });

  it('continues a fast pan by inertia', async () => {
    await panMap(50, 400);

    expect(getSymbolOffset()).toEqual([150, 0]);
  });

  it('does not cluster again during a pan', async () => {
    const clusterSpy = jest.spyOn(clustering, 'clusterPoints');

    await panMap(50, 400);

    expect(clusterSpy).not.toHaveBeenCalled();
  });

  it('zooms about the fingers in a pinch', async () => {
    const focalPoint = { focalX: 230, focalY: 240 };

    await performGesture('map-pinch', [
      { state: State.ACTIVE, scale: 1, ...focalPoint },
      { scale: 2, ...focalPoint },
      { state: State.END, scale: 2, ...focalPoint },
    ]);

    expect(getSymbolOffset()).toEqual([-50, 0]);
  });

  it('zooms in about a double tap', async () => {
    await performGesture('map-double-tap', [
      { state: State.ACTIVE, x: 180, y: 200 },
      { state: State.END },
    ]);

    expect(getSymbolOffset()).toEqual([0, 40]);
  });
});
