import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Row from './Row';

/** Gives children equal widths, and wraps them below `minWidth`, which scales with the text size. */
const EqualColumns = ({ minWidth = 120, gap, children, ...rowProps }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="stretch" gap={gap} {...rowProps}>
      {Children.toArray(children).map(child => (
        <View
          key={child.key}
          style={[styles.column, { flexBasis: minWidth * fontScale }]}
        >
          {child}
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });

export default EqualColumns;
