// `npm run screenshots` writes screenshots/<screen>.<variant>.png. See docs/screens.md.

import { SCREENS } from './catalogue';
import { DISPLAYS } from './catalogue/device';
import { test } from './catalogue/fixtures';
import { failRequest, rewriteResponse } from './catalogue/network';
import { lengthenText, removeListItems } from './catalogue/responses';
import { getButton, setDeviceState } from './support/app';

const MAX_HEIGHT = 2000;
const selectedVariants = process.env.VARIANTS?.split(',');

const isSelected = variant => selectedVariants?.includes(variant) ?? true;

/** Runs in the page. Returns the height of the content that is scrolled out of view. */
const measureHiddenHeight = () => {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const hiddenHeights = Array.from(root.querySelectorAll('div'))
    .filter(element => {
      const { overflowY, visibility } = getComputedStyle(element);
      return overflowY === 'auto' && visibility === 'visible';
    })
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
};

const showWholeScreen = async (device, display) => {
  await device.setDisplay(display);
  await device.waitUntilIdle();
  const hiddenHeight = await device.page.evaluate(measureHiddenHeight);
  const height = Math.min(display.height + hiddenHeight, MAX_HEIGHT);
  await device.setDisplay({ ...display, height });
};

// Each variant starts from where the one above it ends, so that a launch gives several pictures.
const LOADED_VARIANTS = {
  loaded: () => {},
  dark: ({ setColorScheme }) => setColorScheme('dark'),
  offline: async ({ page, setColorScheme }) => {
    await setColorScheme('light');
    await setDeviceState(page, { isOnline: false });
  },
  tablet: async ({ page, setDisplay }) => {
    await setDeviceState(page, { isOnline: true });
    await setDisplay(DISPLAYS.tablet);
  },
  'large-text': async device => {
    await setDeviceState(device.page, { fontScale: 2 });
    await showWholeScreen(device, DISPLAYS.smallPhone);
  },
};

const UNLOADED_VARIANTS = {
  loading: () => {},
  error: ({ api }) => api.setHandler(failRequest),
  'offline-unloaded': async ({ page }) => {
    // Returning to the foreground repeats the failed requests, except an audited one.
    await setDeviceState(page, { isOnline: false, appState: 'background' });
    await setDeviceState(page, { appState: 'active' });
    await getButton(page, 'Retry').first().click();
  },
  empty: async ({ page, api }) => {
    await api.setHandler(rewriteResponse(removeListItems));
    await setDeviceState(page, { isOnline: true });
  },
};

const LONG_TEXT_VARIANTS = {
  narrow: device => showWholeScreen(device, DISPLAYS.smallPhone),
};

const defineCapture = (screen, variants, names, openOptions) => {
  const selectedNames = names.filter(isSelected);
  if (selectedNames.length === 0) {
    return;
  }
  const allNames = Object.keys(variants);
  const endIndex = allNames.findLastIndex(name => selectedNames.includes(name));

  test(`${screen.name}: ${selectedNames.join(', ')}`, async ({ device }) => {
    await device.openScreen(screen, openOptions);
    for (const name of allNames.slice(0, endIndex + 1)) {
      await variants[name](device);
      await device.waitUntilIdle();
      if (selectedNames.includes(name)) {
        const path = `screenshots/${screen.name}.${name}.png`;
        await device.page.screenshot({ path });
      }
    }
  });
};

for (const screen of SCREENS) {
  defineCapture(screen, LOADED_VARIANTS, [
    'loaded',
    'dark',
    'offline',
    ...(screen.user.usesTablet ? ['tablet'] : []),
    'large-text',
  ]);
  defineCapture(screen, UNLOADED_VARIANTS, screen.states ?? [], {
    isLoading: true,
  });
  defineCapture(screen, LONG_TEXT_VARIANTS, ['narrow'], {
    handler: rewriteResponse(lengthenText),
  });
}
