import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** At a font scale of 1, this holds a field with its label and its error. */
const MIN_CONTENT_HEIGHT = 110;

const useLayoutHeight = () => {
  const [height, setHeight] = useState(0);
  return [height, event => setHeight(event.nativeEvent.layout.height)];
};

/**
 * Decides whether a header and a footer stay in view. With large text or the keyboard they can
 * leave too little of their frame for the content, and must then scroll with it.
 * `bottomInset` is the part of the frame that is covered even without a footer.
 */
const usePinnedBars = (bottomInset = 0) => {
  const { fontScale } = useWindowDimensions();
  const [frameHeight, onFrameLayout] = useLayoutHeight();
  const [headerHeight, onHeaderLayout] = useLayoutHeight();
  const [footerHeight, onFooterLayout] = useLayoutHeight();
  const contentHeight =
    frameHeight - headerHeight - Math.max(footerHeight, bottomInset);

  return {
    arePinned:
      frameHeight === 0 || contentHeight >= MIN_CONTENT_HEIGHT * fontScale,
    frameHeight,
    footerHeight,
    onFrameLayout,
    onHeaderLayout,
    onFooterLayout,
  };
};

export default usePinnedBars;
