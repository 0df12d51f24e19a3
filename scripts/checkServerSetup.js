// Stops `npm run dev` with one line when the server's packages or its database are missing.

const { spawnSync } = require('node:child_process');

const describeFailure = ({ error, stderr }) => {
  if (error) {
    return 'Poetry is not installed: run `pipx install poetry`, then `poetry -C server install`.';
  }
  if (stderr.includes('ModuleNotFoundError')) {
    return "The server's packages are missing: run `poetry -C server install`.";
  }
  return stderr.trim();
};

const result = spawnSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-m', 'dev', '--check'],
  {
    encoding: 'utf8',
  },
);

if (result.status !== 0) {
  console.error(describeFailure(result));
  process.exit(1);
}
