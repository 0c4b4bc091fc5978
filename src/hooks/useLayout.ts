import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 600;
const MIN_RAIL_WIDTH = 768;
const MIN_LARGE_FONT_SCALE = 1.2;
/** The width that two readouts need beside each other, at the default text size. */
const MIN_ROW_WIDTH = 336;

interface Layout {
  hasTwoPanes: boolean;
  /** The two panes are beside each other. In a tall window they are stacked. */
  isSideBySide: boolean;
  hasRail: boolean;
  /** The text is large for the window, so controls that normally share a row are stacked. */
  hasLargeText: boolean;
  fontScale: number;
}

/** Follows the window, not the device, because tablets rotate and split the screen. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH;

  return {
    hasTwoPanes,
    isSideBySide: hasTwoPanes && width > height,
    hasRail: width >= MIN_RAIL_WIDTH,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE || width < MIN_ROW_WIDTH * fontScale,
    fontScale,
  };
}
