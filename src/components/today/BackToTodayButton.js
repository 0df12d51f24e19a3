import { useTranslation } from 'react-i18next';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { Button, IconButton } from '../ui';

/** It has no text in a narrow window, where a wrapped header would move the day stepper. */
const BackToTodayButton = ({ onPress }) => {
  const { t } = useTranslation('frontDesk');
  const label = t('day.backToToday');

  return useIsNarrowLayout() ? (
    <IconButton
      icon="calendar-today"
      tone="accent"
      label={label}
      onPress={onPress}
    />
  ) : (
    <Button
      label={t('common:time.today')}
      aria-label={label}
      icon="calendar-today"
      variant="outline"
      size="pill"
      onPress={onPress}
    />
  );
};

export default BackToTodayButton;
