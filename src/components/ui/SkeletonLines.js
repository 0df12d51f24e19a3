import { View } from 'react-native';
import { radii, useTheme } from '../../theme';
import Column from './Column';

/** Placeholders for lines of text, one for each of the distinct `widths`. */
const SkeletonLines = ({
  widths,
  lineHeight = 14,
  color = 'skeletonFill',
  ...columnProps
}) => {
  const lineStyle = {
    height: lineHeight,
    borderRadius: radii.control,
    backgroundColor: useTheme().colors[color],
  };
  return (
    <Column gap="sm" {...columnProps}>
      {widths.map(width => (
        <View key={width} style={[lineStyle, { width }]} />
      ))}
    </Column>
  );
};

export default SkeletonLines;
