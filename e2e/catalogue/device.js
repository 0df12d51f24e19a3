import { expect } from '@playwright/test';
import { getButton, getDeviceState } from '../support/app';
import { forwardRequest, interceptApi } from './network';

export const DISPLAYS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  smallPhone: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  // What the 253 dp keyboard leaves of the small phone.
  smallPhoneWithKeyboard: {
    width: 320,
    height: 315,
    insets: { top: 20, bottom: 0 },
  },
  tablet: { width: 1024, height: 768, insets: { top: 24, bottom: 20 } },
};

const NEW_DEVICE_STATE = { pushPermission: 'granted' };

/** Runs in the page. Keeps what closes by itself, such as a scan's result or a toast, on screen. */
const ignoreLongTimeouts = () => {
  const { setTimeout: originalSetTimeout } = window;
  window.setTimeout = (callback, delayMs, ...callbackArguments) =>
    delayMs >= 1000
      ? 0
      : originalSetTimeout(callback, delayMs, ...callbackArguments);
};

/** Runs in the page. Resolves once its fonts and images are in and three frames change nothing. */
const waitForStableDocument = async () => {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  while (stableFrameCount < 3) {
    await new Promise(requestAnimationFrame);
    const hasAssets =
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every(image => image.complete);
    stableFrameCount = hasAssets ? stableFrameCount + 1 : 0;
  }
  observer.disconnect();
};

/** A simulated phone that opens one screen of the catalogue after another in `page`. */
export const createCatalogueDevice = async page => {
  const api = await interceptApi(page);
  const cdpSession = await page.context().newCDPSession(page);
  const sessionsByUser = new Map();
  await page.addInitScript(ignoreLongTimeouts);
  await page.goto('/?device');

  const waitUntilIdle = async () => {
    do {
      await expect.poll(api.isIdle, { intervals: [20] }).toBe(true);
      await page.evaluate(waitForStableDocument);
    } while (!(await api.isIdle()));
  };

  const setDisplay = async ({ insets, ...size }) => {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
  };

  // Chromium drops the change event of a media query that a concurrent render reads.
  const setColorScheme = async colorScheme => {
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle();
  };

  const launchApp = async state => {
    await page.evaluate(value => window.device.remountApp(value), state);
    await page.waitForFunction(
      () => !window.device.store.getState().isSplashVisible,
    );
  };

  /** Returns the state of a phone that is signed in as `user` and has cached nothing. */
  const createSession = async user => {
    const records = await user.createRecords?.();
    await launchApp(NEW_DEVICE_STATE);
    await getButton(page, 'Sign in').waitFor();
    const cacheItems = await getDeviceState(page, 'cacheItems');
    await user.signIn(page, records);
    const secureItems = await getDeviceState(page, 'secureItems');
    return { records, state: { ...NEW_DEVICE_STATE, cacheItems, secureItems } };
  };

  const getSession = async user => {
    if (user.createRecords || !sessionsByUser.has(user)) {
      sessionsByUser.set(user, await createSession(user));
    }
    return sessionsByUser.get(user);
  };

  /**
   * Launches the app and follows the steps of `screen`. `handler` answers the API requests.
   * With `isLoading`, those for the screen's own data stay unanswered.
   */
  const openScreen = async (
    screen,
    { handler = forwardRequest, isLoading } = {},
  ) => {
    await api.setHandler(forwardRequest);
    await page.emulateMedia({ colorScheme: 'light' });
    await setDisplay(DISPLAYS.phone);
    const { records, state } = await getSession(screen.user);
    await api.setHandler(handler);

    const launchStep = () => launchApp({ ...state, ...screen.deviceState });
    const steps = [launchStep, ...screen.steps];
    const loadingStep = screen.isLoadedAtLaunch ? launchStep : steps.at(-1);
    for (const step of steps) {
      if (isLoading && step === loadingStep) {
        await waitUntilIdle();
        api.holdRequests();
      }
      await step(page, records);
    }

    // In a browser, React Navigation puts the focused route's name in the document's title.
    await expect(page).toHaveTitle(
      new RegExp(`^(${screen.route.replace('/', '|')})$`),
    );
    await page.mouse.move(0, 0);
    await waitUntilIdle();
  };

  return { page, api, openScreen, setColorScheme, setDisplay, waitUntilIdle };
};
