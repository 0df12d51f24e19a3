import { ScrollView, View } from 'react-native';
import {
  boxShadows,
  createThemedStyles,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { useContentInsets } from '../layout';
import {
  Column,
  Decoration,
  Divider,
  Icon,
  IconTile,
  Row,
  ThemedText,
} from '../ui';
import LocationAddress from './LocationAddress';
import LocationButtons from './LocationButtons';

/** The address, phone number and buttons under the map. */
const LocationPanel = ({ location }) => {
  const styles = useStyles();
  const insets = useContentInsets();

  return (
    <View
      style={[
        styles.panel,
        { paddingHorizontal: insets.horizontal, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        nestedScrollEnabled
        contentContainerStyle={styles.content}
      >
        <Row gap="lg" align="flex-start">
          <Decoration>
            <IconTile icon="hospital-building" size={sizes.avatar} />
          </Decoration>
          <Column fill>
            <LocationAddress location={location} />
          </Column>
        </Row>
        <Divider />
        <Row gap="lg">
          <Decoration>
            <View style={styles.phoneIcon}>
              <Icon name="phone-outline" tone="accent" />
            </View>
          </Decoration>
          <ThemedText selectable>
            {formatPhoneNumber(location.phone)}
          </ThemedText>
        </Row>
      </ScrollView>
      <LocationButtons location={location} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.cardBackground,
    boxShadow: boxShadows.floating,
  },
  content: { gap: spacing.md, paddingVertical: spacing.lg },
  phoneIcon: { width: sizes.avatar, alignItems: 'center' },
}));

export default LocationPanel;
