import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatFullName, formatShortName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import DetailLine from '../frontDesk/DetailLine';
import { Avatar, Card, Column, Icon, Row, ThemedText } from '../ui';

/** One result of a patient search. */
const PatientCard = ({ patient, onSelect }) => {
  const { t } = useTranslation('patients');

  return (
    <Card onPress={() => onSelect(patient)} style={styles.card}>
      <Row gap="md">
        <Avatar
          name={formatShortName(patient)}
          tone={patient.hasAccount ? 'accent' : 'neutral'}
        />
        <Column fill>
          <ThemedText weight="semibold">{formatFullName(patient)}</ThemedText>
          <DetailLine
            parts={[
              t('profile:born', { date: formatCalendarDate(patient.dob) }),
            ]}
          />
          <DetailLine
            parts={[
              formatPhoneNumber(patient.phone) || t('noPhone'),
              !patient.hasAccount && t('appStatus.noAccount'),
            ]}
          />
        </Column>
        <Icon name="chevron-right" size={24} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { padding: spacing.md } });

export default PatientCard;
