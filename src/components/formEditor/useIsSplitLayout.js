import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 900;

/** Whether two panes fit side by side, as on a tablet in landscape. */
const useIsSplitLayout = () => useWindowDimensions().width >= MIN_SPLIT_WIDTH;

export default useIsSplitLayout;
