import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 375;

/** Whether rows need their narrow layout, on a small phone or with large system text. */
export function useIsNarrowWindow(minWidth = NARROW_WINDOW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
