import { useWindowDimensions } from 'react-native';

/** True when the system's text size is too large for a name and a figure to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
