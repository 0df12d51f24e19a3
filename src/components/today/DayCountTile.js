import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Row, ThemedText } from '../ui';

/** `count` is undefined until it has loaded. */
const DayCountTile = ({ label, icon, count }) => {
  const { t } = useTranslation('frontDesk');
  const styles = useStyles();
  const value = count ?? t('day.counts.unknown');

  return (
    <View
      accessible
      role="group"
      aria-label={t('common:field.labelWithValue', { label, value })}
      style={styles.tile}
    >
      <View style={styles.circle} />
      <Row justify="space-between">
        <ThemedText variant="display">{value}</ThemedText>
        <Icon name={icon} tone="accent" />
      </Row>
      <ThemedText variant="small" weight="medium">
        {label}
      </ThemedText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentBackground,
  },
  circle: {
    position: 'absolute',
    top: -28,
    right: -26,
    width: 80,
    height: 80,
    borderRadius: radii.round,
    backgroundColor: colors.brandDecoration,
    opacity: 0.14,
  },
}));

export default DayCountTile;
