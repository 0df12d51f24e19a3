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

/** Controls how the API answers `page`. */
export const interceptApi = async page => {
  const pendingRequests = new Set();
  const heldRoutes = [];
  let handleRoute = forwardRequest;

  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  await page.route(API_PATTERN, route => {
    pendingRequests.add(route.request());
    return handleRoute(route);
  });
  // Without socket events, nothing refetches while a screen is being inspected.
  await page.routeWebSocket(API_PATTERN, () => {});

  return {
    isIdle: () => pendingRequests.size <= heldRoutes.length,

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
