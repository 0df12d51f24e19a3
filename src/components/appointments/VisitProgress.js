import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import VisitProgressStep from './VisitProgressStep';

const STEPS = ['requested', 'confirmed', 'precheckin', 'arrived'];

// A Confirmed visit has no current step, because its pre check-in is not open yet.
const STEP_STATES_BY_STATUS = {
  Requested: ['current', 'pending', 'pending', 'pending'],
  Confirmed: ['completed', 'completed', 'pending', 'pending'],
  PreCheckinReady: ['completed', 'completed', 'current', 'pending'],
  PreCheckedIn: ['completed', 'completed', 'completed', 'pending'],
  Arrived: ['completed', 'completed', 'completed', 'completed'],
};

/**
 * The four steps from request to arrival, in a column where a row has no room for their labels.
 * It renders nothing for a visit that ended early.
 */
const VisitProgress = ({ status }) => {
  const { t } = useTranslation('appointments');
  const isVertical = useIsNarrowLayout();
  const stepStates = STEP_STATES_BY_STATUS[status];
  if (!stepStates) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.label', {
        step: stepStates.filter(state => state !== 'pending').length,
        stepCount: STEPS.length,
        status: t(`common:status.${status}`),
      })}
      style={isVertical ? styles.column : styles.row}
    >
      {STEPS.map((step, index) => (
        <VisitProgressStep
          key={step}
          label={t(`progress.${step}`)}
          state={stepStates[index]}
          nextState={stepStates[index + 1]}
          isFirst={index === 0}
          isVertical={isVertical}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flexDirection: 'column' },
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});

export default VisitProgress;
