// Encryption blocks the JavaScript thread for a time that grows with the text, and each keystroke
// or refetch causes a write. A large object is therefore stored as a snapshot and the changes since.

import {
  applyChanges,
  hasRemovedKey,
  listChanges,
} from '../utils/objectChanges';
import { generateRandomHex } from '../utils/random';
import { createWriteQueue } from './writeQueue';

const SNAPSHOT_ID_BYTE_COUNT = 8;

/** The length of JSON that can be encrypted in about one frame. */
const MAX_FAST_WRITE_LENGTH = 8192;

/**
 * Keeps one immutable object under `key` in `storage`. Null stands for an absent object. Each write
 * replaces a single storage item, so an interrupted write leaves the previous object intact.
 * Nothing else may write `key` while the result is in use.
 */
export const createIncrementalItem = (storage, key) => {
  const changesKey = `${key}Changes`;
  // The stored snapshot as `{ snapshotId, value }`. Null makes the next write a snapshot.
  let base = null;
  let hasStoredChanges = false;

  const setBase = (snapshotId, value, json) => {
    base = json.length > MAX_FAST_WRITE_LENGTH ? { snapshotId, value } : null;
  };

  const readValue = async () => {
    const json = await storage.getItem(key);
    const update = JSON.parse(await storage.getItem(changesKey));
    hasStoredChanges = update !== null;
    if (json === null) {
      return null;
    }
    const { snapshotId, ...value } = JSON.parse(json);
    setBase(snapshotId, value, json);
    // The changes to an earlier snapshot remain if the app closed before their removal.
    return update && update.snapshotId === snapshotId
      ? applyChanges(value, update.changes)
      : value;
  };

  /** Returns null when `value` needs a snapshot. Only a snapshot erases a removed property. */
  const serializeChanges = value => {
    if (!base || !value || hasRemovedKey(base.value, value)) {
      return null;
    }
    const changes = listChanges(base.value, value);
    const json = JSON.stringify({ snapshotId: base.snapshotId, changes });
    return json.length > MAX_FAST_WRITE_LENGTH ? null : json;
  };

  const writeSnapshot = async value => {
    base = null;
    if (value) {
      const snapshotId = generateRandomHex(SNAPSHOT_ID_BYTE_COUNT);
      const json = JSON.stringify({ snapshotId, ...value });
      await storage.setItem(key, json);
      setBase(snapshotId, value, json);
    } else {
      await storage.removeItem(key);
    }
    if (hasStoredChanges) {
      await storage.removeItem(changesKey);
      hasStoredChanges = false;
    }
  };

  // Whether changes suffice depends on the outcome of the previous write.
  const enqueueWrite = createWriteQueue(async (_key, value) => {
    const changesJson = serializeChanges(value);
    if (changesJson) {
      hasStoredChanges = true;
      await storage.setItem(changesKey, changesJson);
    } else {
      await writeSnapshot(value);
    }
  });

  return { readValue, writeValue: value => enqueueWrite(key, value) };
};
