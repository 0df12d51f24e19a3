import { useWindowDimensions } from 'react-native';
import { maxWidths } from '../theme';

const MAX_FONT_SCALE = 1.3;

/** Whether the window is wide for the user's text size, as on a tablet. */
const useIsWideLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return width >= maxWidths.content && fontScale <= MAX_FONT_SCALE;
};

export default useIsWideLayout;
