import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useClinicTime from '../../hooks/useClinicTime';
import { spacing } from '../../theme';
import { Card, Column, Divider, SuccessMark, ThemedText } from '../ui';
import MismatchNotice from './MismatchNotice';
import ScanHint from './ScanHint';

const MIN_HEIGHT_FOR_LARGE_MARK = 760;

const getMismatchKey = ({ isOtherDay, isOtherLocation }) => {
  if (isOtherDay) {
    return isOtherLocation ? 'otherDayAndLocation' : 'otherDay';
  }
  return isOtherLocation ? 'otherLocation' : null;
};

/** `arrival` is a {@link import('../../api/schema').ScanResponse}. */
const ArrivalMessage = ({ audience, arrival }) => {
  const { t } = useTranslation('kiosk');
  const { formatInstant, formatTime, formatVisitTime } = useClinicTime();
  const { scheduledAt, patientName } = arrival;
  const mismatchKey = getMismatchKey(arrival);
  const isWindowShort =
    useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_MARK;
  const nextStep = t(
    `${audience}.${mismatchKey ? 'mismatchHint' : 'arrivedHint'}`,
  );
  useAnnouncement(t('arrival.announcement', { patientName, nextStep }));

  return (
    <>
      <SuccessMark size={mismatchKey || isWindowShort ? 104 : 190} />
      <Column gap="xs">
        <ThemedText
          role="heading"
          variant="jumbo"
          tone="success"
          align="center"
        >
          {t('common:status.Arrived')}
        </ThemedText>
        {!mismatchKey && <ScanHint text={nextStep} />}
      </Column>
      <Column gap="md">
        {mismatchKey && (
          <MismatchNotice
            title={nextStep}
            message={t(`arrival.${mismatchKey}`, {
              day: formatInstant(scheduledAt, 'mediumDay'),
              location: arrival.locationName,
            })}
          />
        )}
        <Card variant="highlighted" gap="lg" style={styles.card}>
          <ThemedText variant="display" align="center">
            {patientName}
          </ThemedText>
          <Divider />
          <Column gap="xs">
            <ThemedText variant="title" align="center">
              {arrival.isOtherDay
                ? formatVisitTime(scheduledAt)
                : formatTime(scheduledAt)}
            </ThemedText>
            <ScanHint text={arrival.providerName} />
          </Column>
        </Card>
      </Column>
    </>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xl } });

export default ArrivalMessage;
