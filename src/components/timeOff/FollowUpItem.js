import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import { Column, ThemedText } from '../ui';
import CallPatientButton from './CallPatientButton';

/** One `item` of buildFollowUpItems: a group's title, or a visit. */
const FollowUpItem = ({ item: { followUp, count, visit } }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'timeOff.followUps' });

  if (visit) {
    return (
      <StaffVisitCard
        appointment={visit}
        footer={
          followUp === 'call' && <CallPatientButton patient={visit.patient} />
        }
      />
    );
  }
  return (
    <Column style={styles.title}>
      <ThemedText role="heading" variant="heading">
        {t(`${followUp}.title`, { count })}
      </ThemedText>
      <ThemedText variant="small" color="textSubtle">
        {t(`${followUp}.hint`)}
      </ThemedText>
    </Column>
  );
};

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingHorizontal: spacing.xxs },
});

export default FollowUpItem;
