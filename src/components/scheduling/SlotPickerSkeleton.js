import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { Row, PlaceholderGroup } from '../ui';

const ROWS = [
  { cellCount: 5, height: sizes.dateTileHeight },
  { cellCount: 3, height: sizes.touchTarget },
  { cellCount: 3, height: sizes.touchTarget },
];

const SlotPickerSkeleton = () => {
  const styles = useStyles();

  return (
    <PlaceholderGroup gap="sm">
      {ROWS.map(({ cellCount, height }, rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({ length: cellCount }, (_, cellIndex) => (
            <View key={cellIndex} style={[styles.cell, { height }]} />
          ))}
        </Row>
      ))}
    </PlaceholderGroup>
  );
};

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    borderRadius: radii.control,
    backgroundColor: colors.skeletonFill,
  },
}));

export default SlotPickerSkeleton;
