import {useWindowDimensions} from 'react-native';

const MIN_WIDE_WIDTH = 375;

/** True when the window, at the current font scale, is too narrow for two full button labels in a row. */
export const useIsNarrow = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WIDTH;
};
