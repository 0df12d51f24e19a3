import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

/** A pale teal area with soft circles, from the top of the screen down to `height`. */
const BrandBackdrop = ({ height = '100%' }) => {
  const styles = useStyles();
  return (
    <View style={[styles.backdrop, { height }]}>
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.mediumCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    backgroundColor: colors.accentBackground,
  },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    opacity: 0.18,
    borderRadius: radii.round,
    backgroundColor: colors.brandDecoration,
  },
  largeCircle: { width: 280, top: -90, right: -100 },
  mediumCircle: { width: 180, bottom: -20, left: -96 },
  smallCircle: { width: 40, top: 112, left: 48 },
}));

export default BrandBackdrop;
