import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../rules/framing';

/** A view's size, once it has one, and the `onLayout` that reports it. */
export function useSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // In a browser, a screen that lies under another measures nothing.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }, []);
  return [size, onLayout];
}
