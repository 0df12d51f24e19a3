const { execFileSync } = require('node:child_process');

/** Returns the command's standard output. On failure, the error includes its standard error. */
const runReactNativeCli = (cliArguments, environment = {}) =>
  execFileSync('npx', ['--no', 'react-native', ...cliArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    stdio: 'pipe',
  });

module.exports = { runReactNativeCli };
