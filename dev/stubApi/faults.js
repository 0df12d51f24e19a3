const { ROUTES } = require('./routes');

/**
 * @typedef {object} Fault
 * @property {string} [route] A key of ROUTES, such as 'PUT /profile'. Without it, every route.
 * @property {number} [status] Answers with this error, and leaves the records unchanged.
 * @property {string} [code]
 * @property {string} [message]
 * @property {Record<string, string>} [fields]
 * @property {string} [rawBody] Replaces the JSON body of `status`, as a proxy's page would.
 * @property {number} [delayMs] Delays the response. A write takes effect before the delay.
 */

const buildErrorResponse = ({
  status,
  code = 'stub_fault',
  message = `The stub API answered with status ${status}.`,
  fields,
  rawBody,
}) => ({ status, body: rawBody ?? { code, message, fields } });

/** Holds at most one Fault for each route. It applies until it is replaced or cleared. */
const createFaultRegistry = () => {
  const faultsByRoute = new Map();

  return {
    /** @param {Fault} fault */
    setFault: fault => {
      const { route, status } = fault;
      if (route !== undefined && !Object.hasOwn(ROUTES, route)) {
        throw new Error(
          `route=${route} is not one of: ${Object.keys(ROUTES).join(', ')}`,
        );
      }
      if (status !== undefined && !(status >= 200 && status <= 599)) {
        throw new Error(`status=${status} is not between 200 and 599`);
      }
      faultsByRoute.set(route, fault);
    },
    clearFaults: () => faultsByRoute.clear(),
    findFault: route =>
      faultsByRoute.get(route) ?? faultsByRoute.get(undefined),
  };
};

module.exports = { buildErrorResponse, createFaultRegistry };
