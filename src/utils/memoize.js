export const MAX_RESULT_COUNT = 2000;

/** Caches the results of the pure function `computeResult`, whose arguments are strings. */
export const memoizeByArguments = computeResult => {
  const resultsByKey = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!resultsByKey.has(key)) {
      if (resultsByKey.size === MAX_RESULT_COUNT) {
        resultsByKey.clear();
      }
      resultsByKey.set(key, computeResult(...args));
    }
    return resultsByKey.get(key);
  };
};
