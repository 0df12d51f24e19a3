import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import useReducedMotion from '../../hooks/useReducedMotion';
import { usePlatform } from '../../platform/PlatformContext';
import { durations, spacing } from '../../theme';
import { ShortcutTile } from '../ui';

const ACTION_WIDTH = 104;
const ACTIVATION_DISTANCE = 12;
// The release position is extrapolated by this long, so that a short, fast swipe counts.
const MOMENTUM_SECONDS = 0.1;

/** Slides `children` left to reveal `actions`, each the props of a ShortcutTile. */
const SwipeRow = ({ actions, isOpen, onOpenChange, children }) => {
  const { hasNativeAnimationDriver } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [isDragging, setIsDragging] = useState(false);
  const [areActionsMounted, setAreActionsMounted] = useState(isOpen);
  const [translateX] = useState(() => new Animated.Value(0));
  const actionsWidth = Math.min(
    actions.length * ACTION_WIDTH * fontScale,
    windowWidth * 0.75,
  );
  const snapOffset = isOpen ? -actionsWidth : 0;

  const panGesture = usePanGesture({
    enabled: actions.length > 0,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      setIsDragging(true);
      setAreActionsMounted(true);
    },
    onUpdate: ({ translationX }) =>
      translateX.setValue(
        Math.max(-actionsWidth, Math.min(0, snapOffset + translationX)),
      ),
    onDeactivate: ({ translationX, velocityX }) => {
      const offset = snapOffset + translationX + velocityX * MOMENTUM_SECONDS;
      setIsDragging(false);
      onOpenChange(offset < -actionsWidth / 2);
    },
  });

  useEffect(() => {
    if (isDragging || !areActionsMounted) {
      return undefined;
    }
    if (isMotionReduced) {
      translateX.setValue(snapOffset);
      setAreActionsMounted(isOpen);
      return undefined;
    }
    const animation = Animated.timing(translateX, {
      toValue: snapOffset,
      duration: durations.short,
      useNativeDriver: hasNativeAnimationDriver,
    });
    animation.start(({ finished }) => finished && setAreActionsMounted(isOpen));
    return () => animation.stop();
  }, [
    translateX,
    snapOffset,
    isOpen,
    isDragging,
    areActionsMounted,
    isMotionReduced,
    hasNativeAnimationDriver,
  ]);

  return (
    <View>
      {areActionsMounted && (
        <View style={[styles.actions, { width: actionsWidth }]}>
          {actions.map(action => (
            <View key={action.label} style={styles.action}>
              <ShortcutTile {...action} />
            </View>
          ))}
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX }] }}>
        <GestureDetector gesture={panGesture} touchAction="pan-y">
          <View>{children}</View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
  },
  action: { flex: 1, paddingLeft: spacing.sm },
});

export default SwipeRow;
