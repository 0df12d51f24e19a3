import { test as baseTest, expect } from '@playwright/test';
import { collectConsoleProblems } from '../support/console';
import { createCatalogueDevice } from './device';

const DEMO_CLINIC_TIME_ZONE = 'America/Los_Angeles';

export const test = baseTest.extend({
  // One page serves all the tests of a worker, so each user signs in once.
  workerDevice: [
    async ({ browser }, provide, { project }) => {
      const context = await browser.newContext({
        baseURL: project.use.baseURL,
        reducedMotion: 'reduce',
        timezoneId: DEMO_CLINIC_TIME_ZONE,
      });
      context.setDefaultTimeout(project.use.actionTimeout);
      const page = await context.newPage();
      const consoleProblems = [];
      collectConsoleProblems(page, consoleProblems);
      await provide({
        ...(await createCatalogueDevice(page)),
        consoleProblems,
      });
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
    { scope: 'worker' },
  ],

  device: async ({ workerDevice }, provide) => {
    await provide(workerDevice);
    const problems = workerDevice.consoleProblems.splice(0);
    expect(problems, 'console warnings and errors').toEqual([]);
  },
});

export { expect };
