import i18next from '../../../i18n';

// MessageNotifications.kt has the same table for Android.
const ACTION_IDS_BY_CATEGORY = {
  precheckin: ['precheckin', 'directions'],
  barcode: ['barcode', 'directions'],
  visit: ['visit'],
};

/** Returns the iOS categories that `aps.category` can name. Every action opens the app. */
export const buildNotificationCategories = () =>
  Object.entries(ACTION_IDS_BY_CATEGORY).map(([category, actionIds]) => ({
    id: category,
    actions: actionIds.map(id => ({
      id,
      title: i18next.t(`notifications:actions.${id}`),
      options: { foreground: true },
    })),
  }));
