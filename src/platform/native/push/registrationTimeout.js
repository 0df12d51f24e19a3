export const REGISTRATION_TIMEOUT_MS = 30000;

/** Neither system reports a failure while its push service is unreachable. */
export const applyRegistrationTimeout = registration =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new Error(
            `Push registration timed out after ${REGISTRATION_TIMEOUT_MS} ms.`,
          ),
        ),
      REGISTRATION_TIMEOUT_MS,
    );
    registration.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
