import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWeekday } from '../../utils/weeklyHours';
import { Notice } from '../ui';

/** The server's first error in the field `weeklyHours`, whose day may be collapsed or out of view. */
const WeeklyHoursErrorNotice = ({ form }) => {
  const { t } = useTranslation();
  const error = useFormState({ control: form.control }).errors.weeklyHours;
  if (!error) {
    return null;
  }

  const intervalMessages = form
    .getValues('weeklyHours')
    .flatMap(({ weekday }, index) =>
      Object.values(error[index] ?? {}).map(({ message }) =>
        t('field.labelWithValue', {
          label: formatWeekday(weekday),
          value: message,
        }),
      ),
    );
  return (
    <Notice tone="danger" message={error.message ?? intervalMessages[0]} />
  );
};

export default WeeklyHoursErrorNotice;
