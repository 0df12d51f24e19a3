import config from './playwright.config';

const [apiServer, previewServer] = config.webServer;

export default {
  ...config,
  testMatch: 'interactions.benchmark.js',
  workers: 1,
  maxFailures: 1,
  timeout: 600000,
  use: {
    ...config.use,
    // Hermes interprets its bytecode, so a JIT would hide what JavaScript costs on a phone.
    launchOptions: {
      ...config.use.launchOptions,
      args: ['--js-flags=--jitless'],
    },
  },
  webServer: [
    apiServer,
    {
      ...previewServer,
      command: previewServer.command.replaceAll('development', 'production'),
    },
  ],
};
