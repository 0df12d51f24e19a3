// The scans that the server may have committed without the app getting the response. Repeating one
// with its key replays "Arrived", also after other patients' scans or a restart.

import { generateRandomHex } from '../utils/random';

const STORAGE_KEY = 'unresolvedScans';
/** A patient scans again within minutes. Much later, "Arrived" may no longer be true. */
const RETENTION_MS = 15 * 60 * 1000;

const readScans = async storage =>
  JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]').filter(
    ({ sentAt }) => Date.now() - sentAt < RETENTION_MS,
  );

// A storage failure must not stop a check-in.
const writeScans = (storage, scans) =>
  storage.setItem(STORAGE_KEY, JSON.stringify(scans)).catch(() => {});

const omitScan = (scans, code) => scans.filter(scan => scan.code !== code);

/** Returns the idempotency key for `code`, which is that of its unresolved scan if it has one. */
export const storeUnresolvedScan = async (storage, code) => {
  const scans = await readScans(storage);
  const key =
    scans.find(scan => scan.code === code)?.key ?? generateRandomHex(16);
  await writeScans(storage, [
    ...omitScan(scans, code),
    { code, key, sentAt: Date.now() },
  ]);
  return key;
};

export const removeUnresolvedScan = async (storage, code) =>
  writeScans(storage, omitScan(await readScans(storage), code));
