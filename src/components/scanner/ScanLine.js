import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import useReducedMotion from '../../hooks/useReducedMotion';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii } from '../../theme';

const CYCLE_DURATION_MS = 4000;

/** Sweeps a square of side `length`, to show that the scanner is running. */
const ScanLine = ({ length, isAnimated }) => {
  const styles = useStyles();
  const { hasNativeAnimationDriver } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({
    inputRange: [0, 0.25, 0.75, 1],
    outputRange: [0, length / 2, -length / 2, 0],
  });

  useEffect(() => {
    if (!isAnimated || isMotionReduced) {
      return undefined;
    }
    progress.setValue(0);
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: hasNativeAnimationDriver,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isAnimated, isMotionReduced, hasNativeAnimationDriver]);

  return (
    <Animated.View
      style={[styles.line, { width: length, transform: [{ translateY }] }]}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.actionFill,
    boxShadow: `0 0 16px ${colors.actionFill}`,
  },
}));

export default ScanLine;
