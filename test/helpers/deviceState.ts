import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };
/** Jest has no layout engine, so every measured view reports this size. */
export const VIEW_SIZE = { width: 360, height: 480 };

const TIME_STEP_MS = 100;

const measuredViews = new WeakSet<object>();

function emitPendingLayouts() {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    fireEvent(view, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { x: 0, y: 0, ...VIEW_SIZE } },
    });
  }
}

/** Advances in steps, so that React renders and runs effects between timers. */
export async function advanceTime(durationMs = TIME_STEP_MS) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, remainingMs)));
    emitPendingLayouts();
  }
}

export function setWindowSize(size: { width: number; height: number }) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}
