import { StyleSheet } from 'react-native';
import useIsWideLayout from '../../hooks/useIsWideLayout';
import { Column } from '../ui';

/** Shows `primary` beside `secondary` where the window is wide enough, and otherwise above it. */
const TwoColumns = ({ primary, secondary }) => {
  const isWide = useIsWideLayout();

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
