import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** `gap` is a key of `spacing`. `fill` takes the parent's remaining space. */
const Column = ({ gap, align, justify, fill, style, ...viewProps }) => (
  <View
    {...viewProps}
    style={[
      { gap: spacing[gap], alignItems: align, justifyContent: justify },
      fill && styles.fill,
      style,
    ]}
  />
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Column;
