import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import useTimeout from '../../hooks/useTimeout';
import { usePlatform } from '../../platform/PlatformContext';
import { dismissToast } from '../../store/toastStore';
import BrandBackdrop from '../auth/BrandBackdrop';
import { Screen } from '../layout';
import { Column, SuccessMark, ThemedText } from '../ui';

const DISPLAY_DURATION_MS = 1600;

/** Confirms the submission, then replaces the wizard with the barcode. */
const PrecheckinSuccess = ({ appointmentId }) => {
  const { t } = useTranslation('precheckin');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  useAnnouncement(t('success.title'));

  useEffect(() => {
    // A request that timed out can still have succeeded, which makes its Retry toast wrong.
    dismissToast();
    haptics.trigger('success');
  }, [haptics]);

  useTimeout(
    () => navigation.replace('Barcode', { appointmentId }),
    DISPLAY_DURATION_MS,
  );

  return (
    <Screen width="form" backdrop={<BrandBackdrop />} offlineNotice={false}>
      <Column fill justify="center" gap="xl">
        <SuccessMark />
        <Column gap="sm">
          <ThemedText role="heading" variant="jumbo" align="center">
            {t('success.title')}
          </ThemedText>
          <ThemedText color="textSubtle" align="center">
            {t('success.message')}
          </ThemedText>
        </Column>
      </Column>
    </Screen>
  );
};

export default PrecheckinSuccess;
