import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import useClinicTime from '../../hooks/useClinicTime';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import {
  getDisplayStatus,
  getScope,
  getStartTime,
} from '../../utils/appointments';
import { Column, Icon, Row, ThemedText, Touchable } from '../ui';
import AppointmentStatusBadge from './AppointmentStatusBadge';
import DateTile from './DateTile';
import useDateLabels from './useDateLabels';

/** The date, provider, time and status on a VisitCard. */
const VisitSummaryButton = ({ appointment, hasChevron, onPress }) => {
  const { t } = useTranslation('appointments');
  const { formatTime } = useClinicTime();
  const isNarrow = useIsNarrowLayout();
  const { provider, scheduledAt, preferredSlots, reason } = appointment;
  const status = getDisplayStatus(appointment);
  const startTime = getStartTime(appointment);
  const { month, day, detail } = useDateLabels(startTime);
  const dateText = `${month} ${day}, ${detail}`;
  const dateTone = getScope(appointment) === 'past' ? 'neutral' : 'accent';
  const timeText =
    scheduledAt || preferredSlots.length === 1
      ? formatTime(startTime)
      : t('list.preferredCount', { count: preferredSlots.length });
  const label = [
    dateText,
    provider.displayName,
    timeText,
    reason,
    t(`common:status.${status}`),
  ].join(', ');

  return (
    <Touchable
      as={Pressable}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.button}
    >
      {!isNarrow && <DateTile instant={startTime} tone={dateTone} />}
      <Column fill gap="xxs">
        {isNarrow && (
          <ThemedText weight="semibold" tone={dateTone}>
            {dateText}
          </ThemedText>
        )}
        <ThemedText variant="heading">{provider.displayName}</ThemedText>
        <ThemedText color="textSubtle" numberOfLines={isNarrow ? 4 : 2}>
          {`${timeText} · ${reason}`}
        </ThemedText>
        <Row style={styles.status}>
          <AppointmentStatusBadge status={status} />
        </Row>
      </Column>
      {hasChevron && <Icon name="chevron-right" size={24} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  status: { paddingTop: spacing.xxs },
});

export default VisitSummaryButton;
