// Delays and loses the app's traffic. `path` is an API path without a query string.

/** Holds each write to `path`. Returns the function that lets the writes reach the server. */
export const holdWrites = async (page, path) => {
  const { promise, resolve } = Promise.withResolvers();
  await page.route(`**/api${path}`, async route => {
    if (route.request().method() !== 'GET') {
      await promise;
    }
    await route.continue();
  });
  return resolve;
};

/** Passes the next write to `path` to the server, and fails it in place of the response. */
export const dropNextWriteResponse = (page, path) => {
  let isDropped = false;
  return page.route(`**/api${path}`, route => {
    if (isDropped || route.request().method() === 'GET') {
      return route.continue();
    }
    isDropped = true;
    return route.fetch().then(() => route.abort());
  });
};

/** Restarts the app with a socket that delivers no event. */
export const restartWithoutLiveUpdates = async page => {
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.reload();
};
