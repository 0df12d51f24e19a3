import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { Card, Row, PlaceholderGroup, SkeletonLines } from '../ui';

/** The loading state of MessageCard. */
const MessageSkeleton = () => {
  const styles = useStyles();

  return (
    <PlaceholderGroup>
      <Card gap="lg">
        <Row gap="md">
          <View style={styles.icon} />
          <SkeletonLines fill widths={['70%', '45%']} />
        </Row>
        <SkeletonLines widths={['100%', '90%', '55%']} />
      </Card>
    </PlaceholderGroup>
  );
};

const useStyles = createThemedStyles(colors => ({
  icon: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.round,
    backgroundColor: colors.skeletonFill,
  },
}));

export default MessageSkeleton;
