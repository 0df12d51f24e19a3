import { pickChangedValues } from '../../utils/formChanges';
import { parseNumberInput } from '../../utils/numberInput';
import { mergeWeeklyHours } from '../../utils/weeklyHours';

const DEFAULT_VISIT_MINUTES = 30;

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

/** Applies the user's edits to `savedProvider`, which a colleague may have changed meanwhile. */
export const buildProviderRequest = (values, initialValues, savedProvider) => {
  const savedValues = buildProviderFormValues(savedProvider);
  const fields = {
    ...savedValues,
    ...pickChangedValues(values, initialValues),
  };
  return {
    ...fields,
    visitMinutes: parseMinutes(fields.visitMinutes),
    weeklyHours: mergeWeeklyHours(
      values.weeklyHours,
      initialValues.weeklyHours,
      savedValues.weeklyHours,
    ),
  };
};
