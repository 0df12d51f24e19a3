// @date-fns/tz builds TZDate from the own properties of Date.prototype and extends Date, so the
// native class has to stay. Playwright's page.clock replaces it; this proxy does not.
const shiftClock = offsetMs => {
  const getSystemTime = Date.now;
  Date.now = () => getSystemTime() + offsetMs;
  window.Date = new Proxy(Date, {
    construct: (target, dateArguments, newTarget) =>
      Reflect.construct(
        target,
        dateArguments.length > 0 ? dateArguments : [Date.now()],
        newTarget,
      ),
  });
};

/** Restarts the app with the phone's clock running from `timestamp`. Call it once for a page. */
export const restartAppAt = async (page, timestamp) => {
  await page.addInitScript(shiftClock, timestamp - Date.now());
  await page.reload();
};
