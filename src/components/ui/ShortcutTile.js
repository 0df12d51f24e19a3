import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const ShortcutTile = ({
  icon,
  label,
  tone: enabledTone = 'accent',
  isBusy = false,
  isDisabled = false,
  onPress,
  ...touchableProps
}) => {
  const { tones } = useTheme();
  const tone = isDisabled ? 'neutral' : enabledTone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...touchableProps}
      style={[styles.tile, { backgroundColor: tones[tone].background }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tones[tone].text} />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
      <ThemedText variant="small" weight="semibold" align="center" tone={tone}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.shortcutTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.field,
    borderRadius: radii.control,
  },
});

export default ShortcutTile;
