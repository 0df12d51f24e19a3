import { StyleSheet, View } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import useCurrentTime from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { SectionTitle } from '../ui';

const ActivityDayTitle = ({ date }) => {
  const { formatRelativeDate } = useClinicTime();
  // Renders again as time passes, so that "Today" becomes "Yesterday" at midnight.
  useCurrentTime();

  return (
    <View style={styles.container}>
      <SectionTitle title={formatRelativeDate(date, 'longDay')} />
    </View>
  );
};

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });

export default ActivityDayTitle;
