import { useEffect, useRef } from 'react';

/**
 * A failed save's message can make the footer too tall to stay pinned, which would move that message
 * out of view. Returns the footer's layout handler, which then scrolls to it.
 * `bars` is from usePinnedBars.
 */
const useFooterReveal = (scrollViewRef, bars, isSaving) => {
  const { arePinned, frameHeight, onFooterLayout } = bars;
  // The keyboard unpins the footer too, but it changes the frame's height.
  const frameHeightAtSaveRef = useRef(null);

  useEffect(() => {
    if (isSaving) {
      frameHeightAtSaveRef.current = arePinned ? frameHeight : null;
    }
  }, [isSaving, arePinned, frameHeight]);

  return event => {
    onFooterLayout(event);
    if (!arePinned && frameHeight === frameHeightAtSaveRef.current) {
      frameHeightAtSaveRef.current = null;
      scrollViewRef.current?.scrollTo({
        y: event.nativeEvent.layout.y,
        animated: false,
      });
    }
  };
};

export default useFooterReveal;
