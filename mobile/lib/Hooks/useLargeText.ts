import {useWindowDimensions} from 'react-native';

const LARGE_SCALE = 1.5;

/** Whether the phone's text is so large that pictures should make room for it. */
export const useLargeText = (): boolean =>
  useWindowDimensions().fontScale >= LARGE_SCALE;
