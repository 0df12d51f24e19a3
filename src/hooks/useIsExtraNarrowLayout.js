import { useWindowDimensions } from 'react-native';

const MIN_NARROW_WIDTH = 240;

/** Whether text is so large for the window that a row must give it the room of its decoration. */
const useIsExtraNarrowLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_NARROW_WIDTH;
};

export default useIsExtraNarrowLayout;
