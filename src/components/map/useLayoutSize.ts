import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from './mapProjection';

/** The size of the view that receives the returned handler; `initialSize` before its first layout. */
export const useLayoutSize = (
  initialSize: Size,
): [Size, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A screen that is hidden behind another can report an empty layout.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);
  return [size, handleLayout];
};
