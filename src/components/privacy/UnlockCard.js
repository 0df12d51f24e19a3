import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/services/auth';
import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { requestUnlock } from '../../session/biometricPrompt';
import { Button, Card, Notice, ThemedText } from '../ui';

const UnlockCard = () => {
  const { t } = useTranslation('account');
  const { biometrics } = usePlatform();
  const signOut = useSignOut();
  // The lock covers every sheet, so this confirmation replaces the card instead.
  const signOutConfirmation = useDisclosure();
  const [hasFailed, setHasFailed] = useState(false);

  const handleUnlock = async () =>
    setHasFailed(!(await requestUnlock(biometrics)));

  return signOutConfirmation.isOpen ? (
    <Card>
      <ThemedText role="heading" variant="title">
        {t('signOut.title')}
      </ThemedText>
      <ThemedText color="textSubtle">{t('signOut.message.patient')}</ThemedText>
      <Button label={t('signOut.action')} variant="danger" onPress={signOut} />
      <Button
        label={t('common:actions.cancel')}
        variant="text"
        onPress={signOutConfirmation.close}
      />
    </Card>
  ) : (
    <Card>
      <ThemedText role="heading" variant="title">
        {t('lock.lockedTitle')}
      </ThemedText>
      <ThemedText color="textSubtle">{t('lock.lockedMessage')}</ThemedText>
      {hasFailed && <Notice tone="danger" message={t('lock.failed')} />}
      <Button
        label={t('lock.unlock')}
        icon="lock-open-outline"
        onPress={handleUnlock}
      />
      <Button
        label={t('signOut.action')}
        variant="text"
        onPress={signOutConfirmation.open}
      />
    </Card>
  );
};

export default UnlockCard;
