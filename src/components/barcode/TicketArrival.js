import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useClinicTime from '../../hooks/useClinicTime';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';
import { Column, SuccessMark, ThemedText } from '../ui';

/** Replaces the code on the ticket once the visit is Arrived. */
const TicketArrival = ({ arrivedAt }) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'barcode' });
  const { formatTime } = useClinicTime();
  const { haptics } = usePlatform();
  const message = t('arrivedMessage', { time: formatTime(arrivedAt) });
  useAnnouncement(message);

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  return (
    <Column gap="xs" style={styles.container}>
      <SuccessMark />
      <ThemedText role="heading" variant="jumbo" tone="success" align="center">
        {t('arrivedTitle')}
      </ThemedText>
      <ThemedText color="textSubtle" align="center">
        {message}
      </ThemedText>
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { padding: spacing.xl, paddingBottom: spacing.xxl },
});

export default TicketArrival;
