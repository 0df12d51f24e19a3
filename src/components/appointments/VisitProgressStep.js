import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Icon, Row, ThemedText } from '../ui';

const MARKER_SIZE = 24;
const CONNECTOR_WIDTH = 3;

/**
 * A labelled marker, with half of the line to each neighbouring step. `state` and `nextState` are
 * 'completed', 'current' or 'pending'. The last step has no `nextState`.
 */
const VisitProgressStep = ({
  label,
  state,
  nextState,
  isFirst,
  isVertical,
}) => {
  const styles = useStyles();
  const Track = isVertical ? Column : Row;
  const isCurrent = state === 'current';

  const getConnectorStyle = (targetState, isHidden) => [
    styles.connector,
    targetState === 'pending' && styles.pendingConnector,
    isHidden && styles.hidden,
  ];

  return (
    <View style={isVertical ? styles.verticalStep : styles.horizontalStep}>
      <Track align="center" gap={isVertical ? undefined : 'xs'}>
        <View style={getConnectorStyle(state, isFirst)} />
        <View
          style={[
            styles.marker,
            state === 'pending' && styles.pendingMarker,
            state === 'completed' && styles.completedMarker,
          ]}
        >
          {state === 'completed' && (
            <Icon name="check-bold" size={14} tone="filled" />
          )}
          {isCurrent && <View style={styles.dot} />}
        </View>
        <View style={getConnectorStyle(nextState, !nextState)} />
      </Track>
      <ThemedText
        variant={isVertical ? 'small' : 'chip'}
        weight={isCurrent ? 'bold' : 'medium'}
        color={isCurrent ? 'textAccent' : 'textSubtle'}
        style={isVertical ? styles.verticalLabel : styles.horizontalLabel}
      >
        {label}
      </ThemedText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  horizontalStep: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  horizontalLabel: { textAlign: 'center' },
  verticalStep: { flexDirection: 'row', gap: spacing.md },
  verticalLabel: { alignSelf: 'center', paddingVertical: spacing.xxs },
  connector: {
    flexGrow: 1,
    width: CONNECTOR_WIDTH,
    height: CONNECTOR_WIDTH,
    backgroundColor: colors.actionFill,
  },
  pendingConnector: { backgroundColor: colors.accentLine },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.actionFill,
    backgroundColor: colors.cardBackground,
  },
  pendingMarker: { borderColor: colors.controlBorder },
  completedMarker: { backgroundColor: colors.actionFill },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.actionFill,
  },
}));

export default VisitProgressStep;
