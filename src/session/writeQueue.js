/**
 * Returns a function that queues `writeValue(key, value)`. Writes run one at a time, so that an
 * earlier value never replaces a later one, and only the latest queued value of a key is written.
 */
export const createWriteQueue = writeValue => {
  const pendingValues = new Map();
  let lastWrite = Promise.resolve();

  const writePendingValue = async key => {
    const value = pendingValues.get(key);
    pendingValues.delete(key);
    if (value !== undefined) {
      await writeValue(key, value);
    }
  };

  return (key, value) => {
    pendingValues.set(key, value);
    const write = lastWrite.then(() => writePendingValue(key));
    lastWrite = write.catch(() => {});
    return write;
  };
};
