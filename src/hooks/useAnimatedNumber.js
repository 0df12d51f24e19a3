import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { durations } from '../theme';
import useReducedMotion from './useReducedMotion';

/** Returns an Animated.Value that eases to `targetValue`, or jumps to it under reduced motion. */
const useAnimatedNumber = (
  targetValue,
  { initialValue = targetValue, duration = durations.short } = {},
) => {
  const { hasNativeAnimationDriver } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(
    () => new Animated.Value(isMotionReduced ? targetValue : initialValue),
  );

  useEffect(() => {
    if (isMotionReduced) {
      animatedValue.setValue(targetValue);
      return undefined;
    }
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: hasNativeAnimationDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [
    animatedValue,
    targetValue,
    duration,
    isMotionReduced,
    hasNativeAnimationDriver,
  ]);

  return animatedValue;
};

export default useAnimatedNumber;
