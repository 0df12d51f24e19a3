import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import { formatShortName } from '../../utils/names';
import AppointmentStatusBadge from '../appointments/AppointmentStatusBadge';
import { Column, Row } from '../ui';
import TicketField from './TicketField';

const TicketDetails = ({ appointment, patient }) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'barcode' });
  const { formatInstant, formatTime } = useClinicTime();
  const { scheduledAt, status, location, provider } = appointment;
  const isStacked = useIsNarrowLayout();
  const FieldPair = isStacked ? Column : Row;
  const secondAlign = isStacked ? 'left' : 'right';

  return (
    <Column gap="md" style={styles.details}>
      <Row wrap align="flex-end">
        <TicketField
          label={t('patient')}
          value={formatShortName(patient)}
          variant="title"
        />
        <AppointmentStatusBadge status={status} />
      </Row>
      <FieldPair align="flex-start" gap="md">
        <TicketField
          label={t('date')}
          value={formatInstant(scheduledAt, 'mediumDay')}
        />
        <TicketField
          label={t('time')}
          value={formatTime(scheduledAt)}
          align={secondAlign}
        />
      </FieldPair>
      <FieldPair align="flex-start" gap="md">
        <TicketField label={t('place')} value={location.name} />
        <TicketField
          label={t('provider')}
          value={provider.displayName}
          align={secondAlign}
        />
      </FieldPair>
    </Column>
  );
};

const styles = StyleSheet.create({ details: { padding: spacing.lg } });

export default TicketDetails;
