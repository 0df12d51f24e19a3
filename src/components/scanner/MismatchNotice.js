import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, ThemedText } from '../ui';

/** A warning that can be read from arm's length, in the seconds before the screen clears. */
const MismatchNotice = ({ title, message }) => (
  <Column gap="xs" style={useStyles().notice}>
    <ThemedText variant="title" tone="warning" align="center">
      {title}
    </ThemedText>
    <ThemedText weight="medium" tone="warning" align="center">
      {message}
    </ThemedText>
  </Column>
);

const useStyles = createThemedStyles(colors => ({
  notice: {
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.warningBackground,
  },
}));

export default MismatchNotice;
