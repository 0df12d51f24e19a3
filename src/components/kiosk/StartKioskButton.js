import { useTranslation } from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import { Button } from '../ui';
import StartKioskSheet from './StartKioskSheet';

/** `buttonProps` replace those of the "Kiosk" pill. */
const StartKioskButton = buttonProps => {
  const { t } = useTranslation('kiosk');
  const sheet = useDisclosure();

  return (
    <>
      <Button
        label={t('start.open')}
        icon="tablet"
        variant="outline"
        size="pill"
        {...buttonProps}
        onPress={sheet.open}
      />
      <StartKioskSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
};

export default StartKioskButton;
