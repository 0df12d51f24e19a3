/** The staff actions that have a button with an icon, in the order of those buttons. */
export const ICONS_BY_ACTION = {
  arrive: 'account-check-outline',
  openPrecheckin: 'clipboard-edit-outline',
  noShow: 'account-cancel-outline',
  undoArrival: 'undo-variant',
  undoNoShow: 'undo-variant',
  remind: 'bell-ring-outline',
  move: 'calendar-sync-outline',
  cancel: 'calendar-remove-outline',
};
