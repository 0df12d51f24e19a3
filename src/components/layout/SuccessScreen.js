import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useAnnouncement from '../../hooks/useAnnouncement';
import useTimeout from '../../hooks/useTimeout';
import { usePlatform } from '../../platform/PlatformContext';
import BrandBackdrop from '../auth/BrandBackdrop';
import { Column, SuccessMark, ThemedText } from '../ui';
import Screen from './Screen';

const DISPLAY_DURATION_MS = 2000;

/** Confirms a finished task, then calls `onFinish` without a tap. */
const SuccessScreen = ({ title, message, onFinish }) => {
  const isFocused = useIsFocused();
  const { haptics } = usePlatform();
  useAnnouncement(title);
  useTimeout(onFinish, isFocused ? DISPLAY_DURATION_MS : null);

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  return (
    <Screen width="form" backdrop={<BrandBackdrop />} offlineNotice={false}>
      <Column fill justify="center" gap="xl">
        <SuccessMark />
        <Column gap="sm">
          <ThemedText role="heading" variant="jumbo" align="center">
            {title}
          </ThemedText>
          <ThemedText color="textSubtle" align="center">
            {message}
          </ThemedText>
        </Column>
      </Column>
    </Screen>
  );
};

export default SuccessScreen;
