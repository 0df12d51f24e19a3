import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import { usePlatform } from '../../platform/PlatformContext';
import { Screen } from '../layout';
import { Column, SuccessMark, ThemedText } from '../ui';

const DISPLAY_DURATION_MS = 2000;

/** Confirms that the request `appointmentId` was sent, then returns to its row in the list. */
const RequestSentMessage = ({ appointmentId }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  useAnnouncement(t('request.sentTitle'));

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  useFocusEffect(
    useCallback(() => {
      const returnToList = () =>
        navigation.popTo('Tabs', {
          screen: 'Appointments',
          params: { scope: 'upcoming', highlightedId: appointmentId },
        });
      const timeoutId = setTimeout(returnToList, DISPLAY_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }, [navigation, appointmentId]),
  );

  return (
    <Screen width="form" offlineNotice={false}>
      <Column fill justify="center" gap="xl">
        <SuccessMark />
        <Column gap="sm">
          <ThemedText role="heading" variant="display" align="center">
            {t('request.sentTitle')}
          </ThemedText>
          <ThemedText color="textSubtle" align="center">
            {t('request.sentMessage')}
          </ThemedText>
        </Column>
      </Column>
    </Screen>
  );
};

export default RequestSentMessage;
