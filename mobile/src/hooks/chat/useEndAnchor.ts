import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The distance from the end, in viewport heights, within which a list counts as at its end. */
const END_THRESHOLD = 0.5;

/** Keeps a list at its end when the keyboard or a banner changes its height. */
export function useEndAnchor(scrollToEnd: () => void) {
  const isAtEnd = useRef(true);
  return {
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const { contentSize, contentOffset, layoutMeasurement: viewport } = nativeEvent;
      const distance = contentSize.height - contentOffset.y - viewport.height;
      isAtEnd.current = distance < viewport.height * END_THRESHOLD;
    },
    handleLayout: () => {
      if (isAtEnd.current) scrollToEnd();
    },
  };
}
