import { StyleSheet } from 'react-native';
import { useSessionUser } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { Decoration, Icon, Row, ThemedText } from '../ui';

/** The clinic's full name, for a layout in which GreetingHeader has no room for it. */
const ClinicName = () => {
  const { orgName } = useSessionUser();

  return (
    <Row style={styles.row}>
      <Decoration>
        <Icon name="hospital-building" size={18} />
      </Decoration>
      <ThemedText variant="small" color="textSubtle">
        {orgName}
      </ThemedText>
    </Row>
  );
};

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs } });

export default ClinicName;
