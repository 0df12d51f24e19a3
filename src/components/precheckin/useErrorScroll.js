import { useEffect, useRef, useState } from 'react';
import useReducedMotion from '../../hooks/useReducedMotion';
import { spacing } from '../../theme';

/**
 * Scrolls a Screen with `scrollViewProps` to the view that has `errorRef`: when the page opens
 * with an error, and after the render that follows each `scrollToError` call.
 */
const useErrorScroll = () => {
  const scrollViewRef = useRef(null);
  const errorRef = useRef(null);
  const isAnimated = !useReducedMotion();
  const [hasLayout, setHasLayout] = useState(false);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    const scrollView = scrollViewRef.current;
    if (hasLayout) {
      errorRef.current?.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
        scrollView.scrollTo({ y: y - spacing.md, animated: isAnimated }),
      );
    }
  }, [hasLayout, requestCount, isAnimated]);

  return {
    errorRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onContentSizeChange: () => setHasLayout(true),
    },
    scrollToError: () => setRequestCount(count => count + 1),
  };
};

export default useErrorScroll;
