import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import Card from './Card';
import Row from './Row';
import PlaceholderGroup from './PlaceholderGroup';
import SkeletonLines from './SkeletonLines';

const LINE_WIDTHS = ['70%', '90%', '45%'];

/** The loading state of a list or widget. */
const SkeletonCards = ({ count = 3 }) => {
  const styles = useStyles();

  return (
    <PlaceholderGroup gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <SkeletonLines fill widths={LINE_WIDTHS} />
          </Row>
        </Card>
      ))}
    </PlaceholderGroup>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 60,
    height: 64,
    borderRadius: radii.control,
    backgroundColor: colors.skeletonFill,
  },
}));

export default SkeletonCards;
