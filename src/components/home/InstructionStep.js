import { View } from 'react-native';
import {
  FIXED_SHAPE_MAX_FONT_SCALE,
  createThemedStyles,
  spacing,
} from '../../theme';
import { Column, Row, ThemedText, Tile } from '../ui';

const InstructionStep = ({ number, title, message, isLast }) => {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <Tile isRound size={36} tone="surface">
          <ThemedText
            weight="bold"
            tone="accent"
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {number}
          </ThemedText>
        </Tile>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill gap="xxs" style={[styles.text, !isLast && styles.spaced]}>
        <ThemedText variant="heading">{title}</ThemedText>
        <ThemedText color="textSubtle">{message}</ThemedText>
      </Column>
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  connector: {
    flexGrow: 1,
    width: 2,
    marginVertical: spacing.xs,
    backgroundColor: colors.accentLine,
  },
  text: { paddingTop: spacing.field },
  spaced: { paddingBottom: spacing.lg },
}));

export default InstructionStep;
