import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import useAnimatedNumber from '../../hooks/useAnimatedNumber';
import useTimeout from '../../hooks/useTimeout';
import { createThemedStyles, radii } from '../../theme';
import { Column, ThemedText } from '../ui';

const DURATION_SECONDS = 5;
const SECOND_MS = 1000;
const TRACK_WIDTH = 200;

/** Shows how long a scan's result stays on the lobby's screen, then calls `onTimeout`. */
const ResultCountdown = ({ onTimeout }) => {
  const { t } = useTranslation('kiosk');
  const styles = useStyles();
  const [remainingSeconds, setRemainingSeconds] = useState(DURATION_SECONDS);
  const translateX = useAnimatedNumber(
    TRACK_WIDTH * (remainingSeconds / DURATION_SECONDS - 1),
  );

  useTimeout(onTimeout, DURATION_SECONDS * SECOND_MS);
  useTimeout(
    () => setRemainingSeconds(Math.max(remainingSeconds - 1, 1)),
    SECOND_MS,
    remainingSeconds,
  );

  return (
    <Column align="center" gap="md">
      <ThemedText color="textSubtle" align="center">
        {t('countdown', { count: remainingSeconds })}
      </ThemedText>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, { transform: [{ translateX }] }]} />
      </View>
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.accentLine,
  },
  bar: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.actionFill,
  },
}));

export default ResultCountdown;
