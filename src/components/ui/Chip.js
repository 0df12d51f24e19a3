import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import ThemedText from './ThemedText';

/** Put it in a Row, so that it is only as wide as its label. */
const Chip = ({ label, icon, tone = 'accent' }) => {
  const { tones } = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.chip, { backgroundColor: tones[tone].background }]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <ThemedText variant="chip" tone={tone}>
        {label}
      </ThemedText>
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
});

export default Chip;
