import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatCode } from '../../utils/codes';
import ThemedText from './ThemedText';

const MAX_FONT_SCALE = 1.5;

/** An invite or access code, large enough to read across a desk. Screen readers spell it out. */
const CodeText = ({ label, code }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${Array.from(code).join(' ')}`}
      style={styles.frame}
    >
      <ThemedText
        selectable
        variant="jumbo"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.code}
      >
        {formatCode(code)}
      </ThemedText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorderActive,
    backgroundColor: colors.cardBackground,
  },
  code: { letterSpacing: spacing.xxs },
}));

export default CodeText;
