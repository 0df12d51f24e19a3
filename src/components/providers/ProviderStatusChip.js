import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

/** The visit length of `provider`, or the reason why they cannot be booked. */
const ProviderStatusChip = ({ provider, tone }) => {
  const { t } = useTranslation('clinic');

  if (!provider.active) {
    return <Chip icon="pause-circle" tone="warning" label={t('inactive')} />;
  }
  if (provider.weeklyHours.length === 0) {
    return (
      <Chip icon="clock-alert" tone="warning" label={t('providers.noHours')} />
    );
  }
  return (
    <Chip
      icon="clock-outline"
      tone={tone}
      label={t('providers.visitLength', { minutes: provider.visitMinutes })}
    />
  );
};

export default ProviderStatusChip;
