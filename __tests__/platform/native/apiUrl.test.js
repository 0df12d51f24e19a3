import { spawnSync } from 'node:child_process';

const COMPILE_SCRIPT = `
  console.log(require('@babel/core').transformFileSync('src/config/apiUrl.js').code);
`;

// Babel caches its configuration, so each compilation needs its own process.
const compileApiUrl = (babelEnvironment, apiUrl) =>
  spawnSync(process.execPath, ['--eval', COMPILE_SCRIPT], {
    encoding: 'utf8',
    env: { BABEL_ENV: babelEnvironment, API_URL: apiUrl },
  });

it.each([
  ['production', 'https://api.example.org'],
  ['development', 'http://192.0.2.1:8000'],
])('inlines API_URL in a %s bundle', (babelEnvironment, apiUrl) => {
  expect(compileApiUrl(babelEnvironment, apiUrl).stdout).toContain(apiUrl);
});

it.each(['http://api.example.org', 'api.example.org', 'https://'])(
  'fails a production bundle with API_URL=%s',
  apiUrl => {
    expect(compileApiUrl('production', apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('requires an https API_URL'),
    });
  },
);
