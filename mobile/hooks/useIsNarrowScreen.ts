import { useWindowDimensions } from 'react-native';

const STANDARD_WIDTH = 360;

/** True when a line holds less text than on a 360 dp phone, by its width or by its font scale. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < STANDARD_WIDTH;
}
