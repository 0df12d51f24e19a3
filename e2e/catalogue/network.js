const API_PATTERN = /\/api\/(?!dev\/)/;

export const forwardRequest = route => route.continue();

export const failRequest = route => route.fulfill({ status: 500 });

/** Returns a handler that passes each JSON response to a GET through the JSON.parse `reviver`. */
export const rewriteResponse = reviver => async route => {
  if (route.request().method() !== 'GET') {
    return route.continue();
  }
  const response = await route.fetch();
  const isJson = response.headers()['content-type'] === 'application/json';
  return route.fulfill({
    response,
    ...(isJson && { json: JSON.parse(await response.text(), reviver) }),
  });
};

/** Runs in the page, which knows of a request before Playwright does. */
const countPendingRequests = () => {
  const { send } = XMLHttpRequest.prototype;
  window.pendingRequestCount = 0;
  XMLHttpRequest.prototype.send = function (body) {
    window.pendingRequestCount += 1;
    this.addEventListener('loadend', () => {
      window.pendingRequestCount -= 1;
    });
    send.call(this, body);
  };
};

/** Controls how the API answers `page`. */
export const interceptApi = async page => {
  const heldRoutes = [];
  let handleRoute = forwardRequest;

  await page.addInitScript(countPendingRequests);
  await page.route(API_PATTERN, route => handleRoute(route));
  // Without socket events, nothing refetches while a screen is being inspected.
  await page.routeWebSocket(API_PATTERN, () => {});

  return {
    isIdle: async () =>
      (await page.evaluate(() => window.pendingRequestCount)) <=
      heldRoutes.length,

    /** Leaves requests unanswered until the next setHandler. */
    holdRequests: () => {
      handleRoute = route => heldRoutes.push(route);
    },

    setHandler: async handler => {
      handleRoute = handler;
      await Promise.all(heldRoutes.splice(0).map(handler));
    },
  };
};
