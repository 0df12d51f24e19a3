import config from './playwright.config';

export default {
  ...config,
  testMatch: 'screenshots.capture.js',
  workers: '100%',
};
