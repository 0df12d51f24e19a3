// Runs the server's `flask` command on the end-to-end database.

import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';
import { PASSWORD, generateUsername } from './records';

export const DATABASE_SUFFIX = '_e2e';

const readEnvironmentFile = path =>
  existsSync(path) ? parseEnv(readFileSync(path, 'utf8')) : {};

/** Uses the precedence of the development server: the environment, .env, then .env.example. */
const getDatabaseUrl = () => {
  const { DATABASE_URL } = {
    ...readEnvironmentFile('.env.example'),
    ...readEnvironmentFile('.env'),
    ...process.env,
  };
  const [address, ...query] = DATABASE_URL.split('?');
  return [`${address}${DATABASE_SUFFIX}`, ...query].join('?');
};

const runFlaskCommand = async (command, options) => {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'flask', command, ...flags],
    { env: { ...process.env, DATABASE_URL: getDatabaseUrl() } },
  );
  return stdout;
};

/** Creates an organisation and its first staff account. `staff` has only the credentials. */
export const createClinicByCli = async () => {
  const output = await runFlaskCommand('create-organisation', {
    name: 'Lakeside Medical',
    timezone: 'America/New_York',
  });
  const [, orgId, inviteCode] = output.match(/ID: (\S+)\s+Invite code: (\S+)/);
  const staff = { username: generateUsername(), password: PASSWORD };
  await runFlaskCommand('create-staff', {
    'org-id': orgId,
    'first-name': 'Rosa',
    'last-name': 'Ibarra',
    ...staff,
  });
  return { inviteCode, staff };
};
