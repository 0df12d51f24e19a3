// A change is `{ path, value }`: the keys that lead from the root to a property, and its new value.

const CONTAINER_TYPES = [Object, Array];

const areSameContainerType = (previous, current) =>
  CONTAINER_TYPES.includes(previous?.constructor) &&
  previous.constructor === current?.constructor;

export const hasRemovedKey = (previous, current) =>
  Object.keys(previous).some(key => !Object.hasOwn(current, key));

/**
 * Lists the changes that turn the JSON value `previous` into `current`. An object or array that
 * lost an entry is replaced whole. Parts that the two values share are skipped without a scan.
 */
export const listChanges = (previous, current, path = []) => {
  if (previous === current) {
    return [];
  }
  if (
    !areSameContainerType(previous, current) ||
    hasRemovedKey(previous, current)
  ) {
    return [{ path, value: current }];
  }
  return Object.keys(current).flatMap(key =>
    listChanges(previous[key], current[key], [...path, key]),
  );
};

const applyChange = (container, { path: [key, ...path], value }) => {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = applyChange(container[key], { path, value });
  return copy;
};

export const applyChanges = (value, changes) =>
  changes.reduce(applyChange, value);
