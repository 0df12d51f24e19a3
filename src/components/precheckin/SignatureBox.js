import { View } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import {
  ThemeOverrideContext,
  createThemedStyles,
  radii,
  spacing,
} from '../../theme';
import { Row, ThemedText } from '../ui';

/** The white area to sign in. `children` stand above its line, and `pad` covers all of it. */
const SignatureBox = ({ signerName, isInvalid, pad, children }) => {
  const styles = useStyles();
  const { formatInstant } = useClinicTime();

  return (
    <View style={[styles.box, isInvalid && styles.invalidBox]}>
      {children}
      <ThemeOverrideContext value="light">
        <Row wrap justify="space-between" style={styles.caption}>
          <ThemedText variant="small" color="textSubtle">
            {signerName}
          </ThemedText>
          <ThemedText variant="small" color="textSubtle">
            {formatInstant(Date.now(), 'date')}
          </ThemedText>
        </Row>
      </ThemeOverrideContext>
      {pad}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  box: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.barcodeBackground,
  },
  invalidBox: {
    borderColor: colors.dangerFill,
    boxShadow: `0 0 0 1px ${colors.dangerFill}`,
  },
  caption: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
  },
}));

export default SignatureBox;
