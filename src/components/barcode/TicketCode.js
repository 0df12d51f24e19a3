import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip, Column } from '../ui';
import CheckinQrCode from './CheckinQrCode';

const TicketCode = ({ token }) => {
  const { t } = useTranslation('precheckin');
  return (
    <Column align="center" style={styles.container}>
      <CheckinQrCode token={token} />
      <Chip
        icon="check-circle"
        tone="success"
        label={t('barcode.worksOffline')}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { padding: spacing.sm, paddingBottom: spacing.lg },
});

export default TicketCode;
