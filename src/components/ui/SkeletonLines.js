import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import Column from './Column';

/** Placeholders for lines of text, one for each of the distinct `widths`. */
const SkeletonLines = ({ widths, lineHeight = 14, ...columnProps }) => {
  const styles = useStyles();
  return (
    <Column gap="sm" {...columnProps}>
      {widths.map(width => (
        <View
          key={width}
          style={[styles.line, { width, height: lineHeight }]}
        />
      ))}
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  line: { borderRadius: radii.control, backgroundColor: colors.skeletonFill },
}));

export default SkeletonLines;
