import { StyleSheet } from 'react-native';
import Column from './Column';

/** A horizontal Column. `wrap` moves children that do not fit to the next line. */
const Row = ({ gap = 'sm', align = 'center', wrap, style, ...columnProps }) => (
  <Column
    {...columnProps}
    gap={gap}
    align={align}
    style={[styles.row, wrap && styles.wrap, style]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
