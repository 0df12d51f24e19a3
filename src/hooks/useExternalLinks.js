import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/PlatformContext';
import { enqueueToast } from '../store/toastStore';
import { formatPhoneNumber } from '../utils/phoneNumber';

/** Opens other apps, and shows a toast when the device has none for the link. */
const useExternalLinks = () => {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const reportFailure = (key, values) =>
    enqueueToast({ message: t(key, values), icon: 'information-outline' });

  return {
    openSettings: () =>
      links
        .openSettings()
        .catch(() => reportFailure('errors.settingsUnavailable')),
    openMaps: ({ lat, lng, name }) =>
      links
        .openMaps({ lat, lng, name })
        .catch(() => reportFailure('errors.mapsUnavailable')),
    callPhone: phone =>
      links.callPhone(phone).catch(() =>
        reportFailure('errors.callUnavailable', {
          phone: formatPhoneNumber(phone),
        }),
      ),
  };
};

export default useExternalLinks;
