import { StyleSheet, useWindowDimensions } from 'react-native';
import { maxWidths } from '../../theme';
import { Column } from '../ui';

const MAX_FONT_SCALE = 1.3;

/** Shows `primary` beside `secondary` where the window is wide enough, and otherwise above it. */
const TwoColumns = ({ primary, secondary }) => {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= maxWidths.content && fontScale <= MAX_FONT_SCALE;

  return (
    <Column gap="md" style={isWide && styles.row}>
      <Column gap="md" fill={isWide}>
        {primary}
      </Column>
      <Column gap="md" fill={isWide}>
        {secondary}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

export default TwoColumns;
