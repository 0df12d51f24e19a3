import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, spacing } from '../../theme';
import { IconTile, ThemedText, Touchable, useInputStyles } from '../ui';

const PreferredTimeButton = ({ slot, isSelected, isPast, onPress }) => {
  const { t } = useTranslation('frontDesk');
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { haptics } = usePlatform();
  const { formatRelativeDate, formatTime, getCalendarDate } = useClinicTime();
  const textProps = {
    align: 'center',
    ...(isSelected && { color: 'textAccent' }),
    ...(isPast && { color: 'textOnDisabled' }),
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isPast}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      style={[
        inputStyles.frame,
        styles.button,
        isSelected && [inputStyles.activeFrame, styles.selected],
        isPast && styles.past,
      ]}
    >
      <ThemedText
        variant="small"
        weight="medium"
        color="textSubtle"
        {...textProps}
      >
        {formatRelativeDate(getCalendarDate(slot))}
      </ThemedText>
      <ThemedText weight="semibold" {...textProps}>
        {isPast ? t('request.passed') : formatTime(slot)}
      </ThemedText>
      {isSelected && (
        <View style={styles.checkMark}>
          <IconTile isRound icon="check-bold" tone="filled" size={22} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.accentBackground },
  past: {
    borderColor: colors.disabledFill,
    backgroundColor: colors.disabledFill,
  },
  checkMark: { position: 'absolute', top: -8, right: -6 },
}));

export default PreferredTimeButton;
