import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native-gesture-handler';
import useClinicTime from '../../hooks/useClinicTime';
import { createThemedStyles } from '../../theme';
import { getStartTime } from '../../utils/appointments';
import { Card, Divider, IconButton, Row } from '../ui';
import { listSecondaryActions } from './secondaryActions';
import SwipeRow from './SwipeRow';
import VisitActionTiles from './VisitActionTiles';
import VisitMainButton from './VisitMainButton';
import VisitSummaryButton from './VisitSummaryButton';

const FILLED_TONES = { accent: 'filled', danger: 'dangerFilled' };

/**
 * A row of the patient's list. `mode` is 'collapsed', 'expanded' or 'swiped'. The buttons that a
 * swipe can start on use gesture-handler's Pressable, which does not map `aria-label`.
 */
const VisitCard = ({
  appointment,
  mode,
  isHighlighted,
  onModeChange,
  onAction,
}) => {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatInstant } = useClinicTime();
  const actions = listSecondaryActions(appointment);
  const hasActions = actions.length > 0;
  const isExpanded = hasActions && mode === 'expanded';
  const isSwiped = hasActions && mode === 'swiped';
  const toggleLabel = t(isExpanded ? 'list.hideActions' : 'list.showActions', {
    provider: appointment.provider.displayName,
    day: formatInstant(getStartTime(appointment), 'longDay'),
  });

  const swipeActions = actions
    .filter(({ name }) => name !== 'directions')
    .map(({ name, icon, tone }) => ({
      icon,
      tone: FILLED_TONES[tone],
      label: t(`actions.${name}`),
      onPress: () => {
        onModeChange('collapsed');
        onAction(name, appointment);
      },
    }));

  const handleSummaryPress = () =>
    isSwiped
      ? onModeChange('collapsed')
      : navigation.navigate('Visit', { appointmentId: appointment.id });

  return (
    <SwipeRow
      actions={isExpanded ? [] : swipeActions}
      isOpen={isSwiped}
      onOpenChange={isOpen => onModeChange(isOpen ? 'swiped' : 'collapsed')}
    >
      <Card
        variant={isExpanded ? 'highlighted' : 'plain'}
        style={isHighlighted && styles.highlightedCard}
      >
        <Row gap="xs">
          <VisitSummaryButton
            appointment={appointment}
            hasChevron={!hasActions}
            onPress={handleSummaryPress}
          />
          {hasActions && (
            <IconButton
              as={Pressable}
              accessibilityLabel={toggleLabel}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              tone={isExpanded ? 'accent' : 'neutral'}
              onPress={() =>
                onModeChange(isExpanded ? 'collapsed' : 'expanded')
              }
            />
          )}
        </Row>
        {isExpanded && (
          <>
            <Divider />
            <VisitMainButton
              appointment={appointment}
              precheckinLabel={t('actions.precheckin')}
            />
            <VisitActionTiles appointment={appointment} onAction={onAction} />
          </>
        )}
      </Card>
    </SwipeRow>
  );
};

const useStyles = createThemedStyles(colors => ({
  highlightedCard: { borderColor: colors.controlBorderActive },
}));

export default VisitCard;
