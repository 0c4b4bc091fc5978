import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 600;
const MIN_RAIL_WIDTH = 768;
const MIN_LARGE_READOUT_HEIGHT = 810;
const MIN_LARGE_FONT_SCALE = 1.2;
/** The width that two readouts need beside each other, at the default text size. */
const MIN_ROW_WIDTH = 336;

interface Layout {
  hasTwoPanes: boolean;
  /** The two panes are beside each other. In a tall window they are stacked. */
  isSideBySide: boolean;
  hasRail: boolean;
  /** Lists and forms are two columns. */
  hasTwoColumns: boolean;
  /** The window has room for large readouts above each other. */
  hasLargeReadouts: boolean;
  /** The text is large for the window, so controls that normally share a row are stacked. */
  hasLargeText: boolean;
  fontScale: number;
}

/** Follows the window, not the device, because tablets rotate and split the screen. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH;
  const isSideBySide = hasTwoPanes && width > height;
  const hasRail = width >= MIN_RAIL_WIDTH;

  return {
    hasTwoPanes,
    isSideBySide,
    hasRail,
    hasTwoColumns: isSideBySide || hasRail,
    hasLargeReadouts: hasTwoPanes && height >= MIN_LARGE_READOUT_HEIGHT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE || width < MIN_ROW_WIDTH * fontScale,
    fontScale,
  };
}
