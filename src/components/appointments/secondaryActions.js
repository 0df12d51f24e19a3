const SECONDARY_ACTIONS = [
  { name: 'directions', icon: 'navigation-variant-outline', tone: 'accent' },
  { name: 'reschedule', icon: 'calendar-sync-outline', tone: 'accent' },
  { name: 'cancel', icon: 'calendar-remove-outline', tone: 'danger' },
  { name: 'callClinic', icon: 'phone-outline', tone: 'accent' },
];

/** Lists the allowed actions other than VisitMainButton's, in display order. */
export const listSecondaryActions = ({ allowedActions }) =>
  SECONDARY_ACTIONS.filter(({ name }) => allowedActions.includes(name));
