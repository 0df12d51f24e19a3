import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import {
  FIXED_SHAPE_MAX_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
} from '../../theme';
import { Column, Icon, Row, ThemedText } from '../ui';

const STEPS = ['requested', 'confirmed', 'precheckin', 'arrived'];
const MARKER_SIZE = 24;

// A Confirmed visit has no current step, because its pre check-in is not open yet.
const PROGRESS_BY_STATUS = {
  Requested: { completedCount: 0, currentStep: 'requested' },
  Confirmed: { completedCount: 2 },
  PreCheckinReady: { completedCount: 2, currentStep: 'precheckin' },
  PreCheckedIn: { completedCount: 3 },
  Arrived: { completedCount: 4 },
};

/** The four steps from request to arrival. It renders nothing for a visit that ended early. */
const VisitProgress = ({ status }) => {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  if (!PROGRESS_BY_STATUS[status]) {
    return null;
  }
  const { completedCount, currentStep } = PROGRESS_BY_STATUS[status];
  const reachedCount = completedCount + (currentStep ? 1 : 0);

  const getConnectorStyle = targetIndex => [
    styles.connector,
    targetIndex < reachedCount && styles.reachedConnector,
    (targetIndex === 0 || targetIndex === STEPS.length) && styles.hidden,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.label', {
        step: reachedCount,
        stepCount: STEPS.length,
        status: t(`common:status.${status}`),
      })}
      style={styles.steps}
    >
      {STEPS.map((step, index) => (
        <Column key={step} gap="xs" style={styles.step}>
          <Row gap="xs">
            <View style={getConnectorStyle(index)} />
            <View
              style={[
                styles.marker,
                index < reachedCount && styles.reachedMarker,
                index < completedCount && styles.completedMarker,
              ]}
            >
              {index < completedCount && (
                <Icon name="check-bold" size={14} tone="filled" />
              )}
              {step === currentStep && <View style={styles.dot} />}
            </View>
            <View style={getConnectorStyle(index + 1)} />
          </Row>
          <ThemedText
            variant={isNarrow ? 'caption' : 'chip'}
            align="center"
            weight={step === currentStep ? 'bold' : 'medium'}
            color={step === currentStep ? 'textAccent' : 'textSubtle'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={isNarrow ? 1 : FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {t(`progress.${step}`)}
          </ThemedText>
        </Column>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  steps: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  step: { flexGrow: 1, flexShrink: 1 },
  connector: { flex: 1, height: 3, backgroundColor: colors.accentLine },
  reachedConnector: { backgroundColor: colors.actionFill },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.cardBackground,
  },
  reachedMarker: { borderColor: colors.actionFill },
  completedMarker: { backgroundColor: colors.actionFill },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.actionFill,
  },
}));

export default VisitProgress;
