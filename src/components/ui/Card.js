import { View } from 'react-native';
import { boxShadows, createThemedStyles, radii, spacing } from '../../theme';
import Touchable from './Touchable';

/** `variant` is 'plain', 'highlighted', 'invalid' or 'hero'. With `onPress` the card is a button. */
const Card = ({
  variant = 'plain',
  gap = 'md',
  style,
  children,
  ...containerProps
}) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      {...containerProps}
      style={[styles.card, styles[variant], { gap: spacing[gap] }, style]}
    >
      {variant === 'hero' && (
        <View style={styles.decoration}>
          <View style={[styles.circle, styles.outerCircle]} />
          <View style={[styles.circle, styles.innerCircle]} />
        </View>
      )}
      {children}
    </Container>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separatorLine,
    backgroundColor: colors.cardBackground,
    boxShadow: boxShadows.card,
  },
  highlighted: { borderColor: colors.accentLine },
  invalid: {
    borderColor: colors.textDanger,
    backgroundColor: colors.dangerBackground,
  },
  hero: {
    borderRadius: radii.hero,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentBackground,
  },
  decoration: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.hero - 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.brandDecoration,
    opacity: 0.14,
  },
  outerCircle: { width: 190, height: 190, top: -104, right: -62 },
  innerCircle: { width: 150, height: 150, top: -90, right: -38 },
}));

export default Card;
