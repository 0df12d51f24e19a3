import { StyleSheet } from 'react-native';
import { useSessionUser } from '../../store/sessionStore';
import { HEADER_MAX_FONT_SCALE, spacing } from '../../theme';
import { Icon, Row, ThemedText } from '../ui';

/** The clinic's full name, for a layout in which GreetingHeader has no room for it. */
const ClinicName = () => {
  const { orgName } = useSessionUser();

  return (
    <Row style={styles.row}>
      <Icon name="hospital-building" size={18} />

      <ThemedText
        variant="small"
        color="textSubtle"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {orgName}
      </ThemedText>
    </Row>
  );
};

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs } });

export default ClinicName;
