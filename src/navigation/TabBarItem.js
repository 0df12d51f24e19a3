import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge, Icon, ThemedText, Touchable } from '../components/ui';
import { spacing } from '../theme';

const TabBarItem = ({ routeName, options, isSelected, ...touchableProps }) => {
  const { t } = useTranslation();
  const { icon, selectedIcon, tabBarBadge: count } = options;
  const label = t(`tabs.${routeName}`);
  const color = isSelected ? 'textAccent' : 'textSubtle';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? t('tabs.labelWithCount', { label, count }) : label}
      // As in the system's tab bars, the label does not scale; a long press enlarges it on iOS.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      {...touchableProps}
      style={styles.item}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
      <ThemedText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {label}
      </ThemedText>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    left: '50%',
    marginLeft: spacing.field,
  },
});

export default TabBarItem;
