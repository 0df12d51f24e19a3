import { parseNumberInput } from '../../utils/numberInput';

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

export const buildProviderRequest = values => ({
  ...values,
  visitMinutes: parseMinutes(values.visitMinutes),
});
