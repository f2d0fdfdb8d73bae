import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's size, for drawings that need pixels. It is 0 × 0 at first. */
export function useSize() {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A screen that is covered by another may measure as nothing.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);
  return {...size, onLayout};
}
