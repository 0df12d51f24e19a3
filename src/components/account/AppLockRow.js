import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAppState from '../../hooks/useAppState';
import { usePlatform } from '../../platform/PlatformContext';
import { verifyDeviceOwner } from '../../session/biometricPrompt';
import { saveLockSetting } from '../../session/lifecycle';
import { useLockStore } from '../../store/lockStore';
import { enqueueToast } from '../../store/toastStore';
import { ListRow, SwitchRow } from '../ui';

const AppLockRow = () => {
  const { t } = useTranslation('account', { keyPrefix: 'lock' });
  const platform = usePlatform();
  const appState = useAppState();
  const isEnabled = useLockStore(state => state.isEnabled);
  const [isAvailable, setIsAvailable] = useState(true);
  const rowProps = { icon: 'fingerprint', title: t('title') };

  // The user may return from setting up a screen lock.
  useEffect(() => {
    platform.biometrics.checkAvailability().then(setIsAvailable);
  }, [platform, appState]);

  const changeSetting = async shouldEnable => {
    const title = t(shouldEnable ? 'enablePrompt' : 'disablePrompt');
    if (await verifyDeviceOwner(platform.biometrics, title)) {
      saveLockSetting(platform, shouldEnable);
    } else {
      enqueueToast({ message: t('notChanged'), icon: 'alert-circle-outline' });
    }
  };

  return isAvailable || isEnabled ? (
    <SwitchRow
      {...rowProps}
      subtitle={t('hint')}
      value={isEnabled}
      onChange={changeSetting}
    />
  ) : (
    <ListRow {...rowProps} tone="neutral" subtitle={t('unavailable')} />
  );
};

export default AppLockRow;
