import { AxiosError } from 'axios';
import { convertAxiosError } from '../../src/api/errors';

const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

it.each([
  ['offline', 'a network error before the deadline', NETWORK_ERROR, 10000],
  [
    'timeout',
    'a network error at the deadline, as on Android',
    NETWORK_ERROR,
    0,
  ],
  ['server', "a response transformer's exception", new TypeError(), 10000],
])('returns kind %s for %s', async (kind, _description, error, remainingMs) => {
  expect(
    await convertAxiosError(error, Date.now() + remainingMs),
  ).toMatchObject({ kind });
});
