import { View } from 'react-native';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatCode } from '../../utils/codes';
import ThemedText from './ThemedText';

/** An invite or access code, large enough to read across a desk. Screen readers spell it out. */
const CodeText = ({ label, code }) => {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${Array.from(code).join(' ')}`}
      style={styles.frame}
    >
      <ThemedText
        selectable
        variant={isNarrow ? 'display' : 'jumbo'}
        align="center"
        style={styles.code}
      >
        {formatCode(code)}
      </ThemedText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingHorizontal: spacing.sm,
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
