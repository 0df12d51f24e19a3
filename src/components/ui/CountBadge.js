import { View } from 'react-native';
import {
  FIXED_SHAPE_MAX_FONT_SCALE,
  createThemedStyles,
  radii,
} from '../../theme';
import ThemedText from './ThemedText';

const MAX_SHOWN_COUNT = 99;

/** Hidden from screen readers: the control that it decorates has `count` in its label. */
const CountBadge = ({ count, style }) => {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <ThemedText
        variant="caption"
        color="textOnDanger"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </ThemedText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.dangerFill,
  },
}));

export default CountBadge;
