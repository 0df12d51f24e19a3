const { once } = require('node:events');
const http = require('node:http');
const { text: readText } = require('node:stream/consumers');
const { buildErrorResponse, createFaultRegistry } = require('./faults');
const { createRecords } = require('./records');
const { ROUTES, matchRoute } = require('./routes');

const HOST = '127.0.0.1';
const FAULTS_PATH = '/stub/faults';

// A test's preview calls its own stub from another port.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, *',
};

const NOT_FOUND_RESPONSE = buildErrorResponse({
  status: 404,
  code: 'not_found',
  message: "The stub API doesn't have that.",
});

const writeResponse = (response, { status, body }) => {
  const isPage = typeof body === 'string';
  response.writeHead(status, {
    ...CORS_HEADERS,
    'Cache-Control': 'no-store',
    'Content-Type': isPage ? 'text/html' : 'application/json',
  });
  response.end(isPage ? body : JSON.stringify(body));
};

// With a response body, Vite's proxy would log an error for each of the app's connection attempts.
const refuseWebSocket = socket => {
  socket.on('error', () => socket.destroy());
  socket.write('HTTP/1.1 404 Not Found\r\nContent-Length: 0\r\n\r\n');
  socket.destroySoon();
};

/**
 * Starts an HTTP server that answers a patient's main calls from in-memory records. `port`
 * defaults to a free one.
 */
const startStubApi = async ({ port = 0 } = {}) => {
  const records = createRecords();
  const { setFault, clearFaults, findFault } = createFaultRegistry();
  const receivedRequests = [];
  const delayedSenders = new Set();

  const runRoute = ({ method, headers }, url, body) => {
    const match = matchRoute(records, method, url.pathname);
    if (!match) {
      return NOT_FOUND_RESPONSE;
    }
    const { route, record } = match;
    receivedRequests.push({ route, headers, body });
    const fault = findFault(route) ?? {};
    const { status = 200, handle } = ROUTES[route];
    const context = { records, record, body, query: url.searchParams };
    const result = fault.status
      ? buildErrorResponse(fault)
      : { status, body: handle?.(context) };
    return { ...result, delayMs: fault.delayMs };
  };

  const buildResponse = async request => {
    const url = new URL(request.url, `http://${HOST}`);
    const body = JSON.parse((await readText(request)) || '{}');
    if (request.method === 'POST' && url.pathname === FAULTS_PATH) {
      setFault(body);
    } else if (request.method === 'DELETE' && url.pathname === FAULTS_PATH) {
      clearFaults();
    } else if (request.method !== 'OPTIONS') {
      return runRoute(request, url, body);
    }
    return { status: 204 };
  };

  const scheduleResponse = (response, result) => {
    const cancelDelay = () => {
      clearTimeout(timeoutId);
      delayedSenders.delete(sendResponse);
    };
    const sendResponse = () => {
      cancelDelay();
      writeResponse(response, result);
    };
    const timeoutId = setTimeout(sendResponse, result.delayMs);
    delayedSenders.add(sendResponse);
    response.on('close', cancelDelay);
  };

  const server = http.createServer(async (request, response) => {
    const result = await buildResponse(request).catch(({ message }) =>
      buildErrorResponse({ status: 400, code: 'bad_request', message }),
    );
    scheduleResponse(response, result);
  });

  server.on('upgrade', (_request, socket) => refuseWebSocket(socket));

  const listenOn = portNumber =>
    once(server.listen(portNumber, HOST), 'listening');
  await listenOn(port);
  const boundPort = server.address().port;

  return {
    port: boundPort,
    url: `http://${HOST}:${boundPort}`,
    records,
    setFault,
    clearFaults,
    /** Returns `{ headers, body }` of each request that `route` has received. */
    listRequests: route =>
      receivedRequests.filter(request => request.route === route),
    /** Ends every running `delayMs` now. */
    flushResponses: () =>
      delayedSenders.forEach(sendResponse => sendResponse()),
    /** Drops every connection, and refuses new ones. */
    stop: () =>
      new Promise(resolve => {
        server.close(resolve);
        server.closeAllConnections();
      }),
    /** After `stop`, listens again on the same port, with the same records. */
    resume: () => listenOn(boundPort),
  };
};

module.exports = { startStubApi };
