import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useCurrentTime from '../../hooks/useCurrentTime';
import useIsExtraNarrowLayout from '../../hooks/useIsExtraNarrowLayout';
import { spacing } from '../../theme';
import { hasPassed } from '../../utils/instants';
import {
  Button,
  Column,
  Divider,
  EqualColumns,
  FieldMessage,
  RejectionNotice,
  Row,
  ThemedText,
} from '../ui';
import PreferredTimeButton from './PreferredTimeButton';

/** A request's reason and preferred times, with its buttons. useRequestDecision supplies the props. */
const RequestDecision = ({
  appointment,
  selectedSlot,
  isConfirming,
  error,
  onSelectSlot,
  onClearSelection,
  onConfirm,
  onDecline,
}) => {
  const { t } = useTranslation('frontDesk');
  const isExtraNarrow = useIsExtraNarrowLayout();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { id: appointmentId, reason, preferredSlots } = appointment;
  const futureSlots = preferredSlots.filter(slot => !hasPassed(slot, now));
  // After a version mismatch the time has to be selected again, on the request as it is now.
  const hasValidSelection =
    futureSlots.includes(selectedSlot) && error?.code !== 'version_mismatch';

  const openTimePicker = () => {
    onClearSelection();
    navigation.navigate('VisitTime', { appointmentId, action: 'confirm' });
  };

  return (
    <Column gap="md">
      <Column gap="xs">
        <Row wrap={isExtraNarrow} gap="md" justify="space-between">
          <ThemedText style={styles.reason}>
            {t('request.quotedReason', { reason })}
          </ThemedText>
          <Button
            label={t('actions.otherTime')}
            variant="text"
            size="inline"
            onPress={openTimePicker}
          />
        </Row>
        <EqualColumns
          role="radiogroup"
          aria-label={t('request.preferredTimes')}
          minWidth={92}
        >
          {preferredSlots.map(slot => (
            <PreferredTimeButton
              key={slot}
              slot={slot}
              isSelected={hasValidSelection && slot === selectedSlot}
              isPast={!futureSlots.includes(slot)}
              onPress={() => onSelectSlot(slot)}
            />
          ))}
        </EqualColumns>
      </Column>
      {futureSlots.length === 0 && (
        <FieldMessage hint={t('request.allPassed')} />
      )}
      <RejectionNotice error={error} />
      <Divider />
      <EqualColumns minWidth={100}>
        <Button
          label={t('actions.decline')}
          variant="dangerTonal"
          size="compact"
          onPress={onDecline}
        />
        <Button
          label={t('actions.confirm')}
          size="compact"
          isDisabled={!hasValidSelection}
          isBusy={isConfirming}
          onPress={onConfirm}
        />
      </EqualColumns>
    </Column>
  );
};

const styles = StyleSheet.create({
  reason: { paddingVertical: spacing.sm },
});

export default RequestDecision;
