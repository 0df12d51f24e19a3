import i18next from '../../i18n';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { parseNumberInput } from '../../utils/numberInput';
import {
  WEEKDAYS,
  formatDayIntervals,
  formatWeekday,
  listDayIntervals,
} from '../../utils/weeklyHours';
import describeActiveValue from '../clinic/describeActiveValue';

const DEFAULT_VISIT_MINUTES = 30;
const DAY_VALUE_NAMES = WEEKDAYS.map(weekday => `weekday${weekday}`);

/** Reads "30" and "30 min". Returns null when `text` is not a number. */
export const parseMinutes = text =>
  parseNumberInput(text.replace(/min(ute)?s?\.?\s*$/i, ''));

/** The form is empty without a `provider`. */
export const buildProviderFormValues = provider => ({
  displayName: provider?.displayName ?? '',
  specialty: provider?.specialty ?? '',
  visitMinutes: String(provider?.visitMinutes ?? DEFAULT_VISIT_MINUTES),
  active: provider?.active ?? true,
  weeklyHours: provider?.weeklyHours ?? [],
});

/** Each weekday is a value of its own, so that edits of different days merge. */
const flattenValues = ({ weeklyHours, ...details }) => ({
  ...details,
  ...Object.fromEntries(
    DAY_VALUE_NAMES.map((name, weekday) => [
      name,
      listDayIntervals(weeklyHours, weekday),
    ]),
  ),
});

const buildBody = (savedValues, edits) => {
  const values = { ...savedValues, ...edits };
  return {
    displayName: values.displayName,
    specialty: values.specialty,
    visitMinutes: parseMinutes(values.visitMinutes),
    active: values.active,
    weeklyHours: DAY_VALUE_NAMES.flatMap(name => values[name]),
  };
};

const describeValue = (name, value, locations) => {
  if (name === 'active') {
    return describeActiveValue(value);
  }
  if (DAY_VALUE_NAMES.includes(name)) {
    return {
      label: formatWeekday(DAY_VALUE_NAMES.indexOf(name)),
      text: preventTimeBreak(formatDayIntervals(value, locations)),
    };
  }
  if (name === 'visitMinutes') {
    return {
      label: i18next.t('clinic:providers.visitMinutes'),
      text: i18next.t('clinic:providers.minuteCount', { minutes: value }),
    };
  }
  const labelKey = name === 'displayName' ? 'name' : name;
  return { label: i18next.t(`clinic:providers.${labelKey}`), text: value };
};

/**
 * `locations` are the clinic's active ones.
 *
 * @returns {import('../form/useRecordSubmit').RecordAdapter}
 */
export const createProviderAdapter = locations => ({
  buildFormValues: buildProviderFormValues,
  flattenValues,
  buildBody,
  describeValue: (name, value) => describeValue(name, value, locations),
});
