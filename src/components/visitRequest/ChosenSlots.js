import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import { createThemedStyles, radii, spacing } from '../../theme';
import RankBadge from '../scheduling/RankBadge';
import { Column, Icon, Row, ThemedText, Touchable } from '../ui';

/** The chosen times in order. A tap removes one. With large text they scroll instead of wrapping. */
const ChosenSlots = ({ slots, onChange }) => {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { formatInstant } = useClinicTime();
  if (slots.length === 0) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {slots.map((slot, index) => (
        <Touchable
          key={slot}
          aria-label={t('request.removeSlot', {
            rank: index + 1,
            day: formatInstant(slot, 'monthAndDay'),
            time: formatInstant(slot, 'time'),
          })}
          onPress={() =>
            onChange(slots.filter(otherSlot => otherSlot !== slot))
          }
          style={styles.slot}
        >
          <RankBadge rank={index + 1} />
          <Column style={styles.labels}>
            <Row gap="xs" justify="space-between">
              <ThemedText variant="small" weight="semibold">
                {formatInstant(slot, 'monthAndDay')}
              </ThemedText>
              <Icon name="close" size={16} />
            </Row>
            <ThemedText variant="small" color="textSubtle">
              {formatInstant(slot, 'time')}
            </ThemedText>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.sm, paddingBottom: spacing.xs },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.field,
    minWidth: 114,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.field,
    borderRadius: radii.control,
    backgroundColor: colors.accentBackground,
  },
  labels: { flexGrow: 1 },
}));

export default ChosenSlots;
