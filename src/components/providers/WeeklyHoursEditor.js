import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useSuccessToast from '../../hooks/useSuccessToast';
import {
  MONDAY_TO_FRIDAY,
  WEEKDAYS,
  listDayIntervals,
  replaceDayIntervals,
  suggestDayIntervals,
} from '../../utils/weeklyHours';
import { Column, ListCard } from '../ui';
import DayHoursButton from './DayHoursButton';
import DayHoursEditor from './DayHoursEditor';

/** Edits the field `weeklyHours` of `form`, one day at a time. `locations` must not be empty. */
const WeeklyHoursEditor = ({ form, locations }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'hours' });
  const showSuccessToast = useSuccessToast();
  const [expandedWeekday, setExpandedWeekday] = useState(null);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'weeklyHours',
  });
  const weeklyHours = field.value;

  const setIntervals = (weekdays, intervals) =>
    field.onChange(replaceDayIntervals(weeklyHours, weekdays, intervals));

  const getIntervalError = interval =>
    fieldState.error?.[weeklyHours.indexOf(interval)]?.endTime?.message;

  const renderDay = weekday => {
    const intervals = listDayIntervals(weeklyHours, weekday);
    const dayProps = { weekday, intervals, locations };
    const isExpanded = weekday === expandedWeekday && intervals.length > 0;

    const toggleEditor = () => {
      if (intervals.length === 0) {
        setIntervals(
          [weekday],
          suggestDayIntervals(weeklyHours, weekday, locations[0].id),
        );
      }
      setExpandedWeekday(isExpanded ? null : weekday);
    };

    const copyToWeekdays = () => {
      setIntervals(MONDAY_TO_FRIDAY, intervals);
      setExpandedWeekday(null);
      showSuccessToast(t('copied'));
    };

    return (
      <Column key={weekday}>
        <DayHoursButton
          {...dayProps}
          isExpanded={isExpanded}
          onPress={toggleEditor}
        />
        {isExpanded && (
          <DayHoursEditor
            {...dayProps}
            getError={getIntervalError}
            onChange={changedIntervals =>
              setIntervals([weekday], changedIntervals)
            }
            onCopy={MONDAY_TO_FRIDAY.includes(weekday) ? copyToWeekdays : null}
          />
        )}
      </Column>
    );
  };

  return (
    <ListCard title={t('title')} subtitle={t('hint')}>
      {WEEKDAYS.map(renderDay)}
    </ListCard>
  );
};

export default WeeklyHoursEditor;
