import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

const Divider = () => <View style={useStyles().divider} />;

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.separatorLine },
}));

export default Divider;
