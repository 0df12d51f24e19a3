import { useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentInsets } from '../components/layout';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import { usePlatform } from '../platform/PlatformContext';
import {
  boxShadows,
  createThemedStyles,
  radii,
  sizes,
  spacing,
} from '../theme';
import TabBarItem from './TabBarItem';
import TabBarScrim from './TabBarScrim';

const SelectionIndicator = ({ layout }) => {
  const styles = useStyles();
  const translateX = useAnimatedNumber(layout.x);
  return (
    <Animated.View
      style={[
        styles.indicator,
        { width: layout.width, transform: [{ translateX }] },
      ]}
    />
  );
};

const FloatingTabBar = ({ state, descriptors, navigation }) => {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { horizontal } = useContentInsets();
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [layoutsByIndex, setLayoutsByIndex] = useState({});
  const selectedLayout = layoutsByIndex[state.index];

  const selectRoute = route => {
    haptics.trigger('selection');
    // On this event, the list of the selected tab scrolls to its top.
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  };

  return (
    <>
      <TabBarScrim height={bottom + sizes.tabBar} />
      <View
        style={[styles.bar, { left: horizontal, right: horizontal, bottom }]}
      >
        <View role="tablist" style={styles.items}>
          {selectedLayout && <SelectionIndicator layout={selectedLayout} />}
          {state.routes.map((route, index) => (
            <TabBarItem
              key={route.key}
              routeName={route.name}
              options={descriptors[route.key].options}
              isSelected={index === state.index}
              onPress={() => selectRoute(route)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayoutsByIndex(layouts => ({ ...layouts, [index]: layout }))
              }
            />
          ))}
        </View>
      </View>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.tabBarBackground,
    boxShadow: boxShadows.floating,
  },
  items: { flex: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorderActive,
    backgroundColor: colors.accentBackground,
  },
}));

export default FloatingTabBar;
