// Toasts and the offline notice.

import { getButton } from './app';

export const TIMEOUT_TEXT = 'That took too long to answer.';

export const getOfflineNotice = page =>
  page.getByRole('status').filter({ hasText: "You're offline." });

export const getToast = (page, text) =>
  page.getByTestId('toast').filter({ hasText: text });

/** Waits longer than the app's request timeout. */
export const pressRetryToast = (page, text) =>
  getButton(getToast(page, text), 'Retry').click({ timeout: 40000 });
