import { test as baseTest, expect } from '@playwright/test';
import { startStubApi } from '../../dev/stubApi';
import { signIn } from './app';
import { collectConsoleProblems } from './console';
import { createClinic, createPatient } from './records';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const storeInitialDeviceState = state => {
  sessionStorage.device ??= JSON.stringify({ state, version: 0 });
};

export const test = baseTest.extend({
  /**
   * Starts the app on a new simulated phone, and returns its page. With `account` it also signs
   * in, on a phone that allows notifications. `apiPort` selects another local API.
   * Other options go to the browser context.
   */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    const consoleProblems = [];

    await provide(
      async ({
        account,
        deviceState,
        apiPort = '',
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        const page = await context.newPage();
        collectConsoleProblems(page, consoleProblems);
        const cdpSession = await context.newCDPSession(page);
        await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
          insets: SAFE_AREA_INSETS,
        });
        await page.addInitScript(storeInitialDeviceState, {
          ...(account && { pushPermission: 'granted' }),
          ...deviceState,
        });
        await page.goto(`/?device&apiPort=${apiPort}`);
        if (account) {
          await signIn(page, account);
        }
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },

  stubApi: async ({}, provide) => {
    const stubApi = await startStubApi();
    await provide(stubApi);
    await stubApi.stop();
  },

  clinic: async ({}, provide) => provide(await createClinic()),

  /** Ada Quinlan, linked to `clinic`. */
  patient: async ({ clinic }, provide) => provide(await createPatient(clinic)),
});

export { expect };
