import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createFakeDevice } from '../../dev/fakes/device';
import { ApiError } from '../../src/api/errors';
import {
  PERSISTED_QUERY_OPTIONS,
  createQueryClient,
} from '../../src/api/queryClient';
import { createPersistOptions } from '../../src/api/queryPersistence';

const QUERY_KEY = ['profile'];
const PROFILE = { city: 'Oakland, CA' };

let storage;
let queryClient;
let saveCache;

beforeEach(() => {
  storage = createFakeDevice({}).platform.cacheStorage;
  jest.spyOn(storage, 'setItem');
  queryClient = createQueryClient();
  queryClient.setQueryDefaults(QUERY_KEY, PERSISTED_QUERY_OPTIONS);
  queryClient.setQueryData(QUERY_KEY, PROFILE);
  const persistOptions = createPersistOptions(storage);
  saveCache = () => persistQueryClientSave({ ...persistOptions, queryClient });
});

const restoreQueryState = async queryKey => {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    ...createPersistOptions(storage),
    queryClient: restoredClient,
  });
  return restoredClient.getQueryState(queryKey);
};

it('stores only the queries that are marked as persisted', async () => {
  queryClient.setQueryData(['slots'], { items: [] });

  await saveCache();

  expect(await restoreQueryState(QUERY_KEY)).toMatchObject({ data: PROFILE });
  expect(await restoreQueryState(['slots'])).toBeUndefined();
});

it('does not write again while the persisted data is unchanged', async () => {
  await saveCache();
  queryClient.setQueryData(['slots'], { items: [] });

  await saveCache();

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

it('restores the data of a query whose refetch failed, without the error', async () => {
  await queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Promise.reject(new ApiError('server')),
    staleTime: 0,
  });

  await saveCache();

  expect(await restoreQueryState(QUERY_KEY)).toMatchObject({
    data: PROFILE,
    status: 'success',
    error: null,
  });
});

describe('with a large cache', () => {
  const buildLargeProfile = fields => ({
    ...PROFILE,
    notes: 'Metformin '.repeat(2000),
    ...fields,
  });

  beforeEach(async () => {
    queryClient.setQueryData(QUERY_KEY, buildLargeProfile());
    await saveCache();
  });

  it('does not write the data again when a refetch after a restart returns the same', async () => {
    const options = {
      ...createPersistOptions(storage),
      queryClient: createQueryClient(),
    };
    await persistQueryClientRestore(options);
    options.queryClient.setQueryData(QUERY_KEY, buildLargeProfile());

    await persistQueryClientSave(options);

    expect(storage.setItem.mock.lastCall[1]).not.toContain('Metformin');
  });

  it('restores a small change and its time', async () => {
    const data = buildLargeProfile({ city: 'Reno, NV' });
    queryClient.setQueryData(QUERY_KEY, data, { updatedAt: 1234 });

    await saveCache();

    expect(await restoreQueryState(QUERY_KEY)).toMatchObject({
      data,
      dataUpdatedAt: 1234,
    });
  });
});

it('repeats a write that failed', async () => {
  storage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await saveCache();

  await saveCache();

  expect(await restoreQueryState(QUERY_KEY)).toMatchObject({ data: PROFILE });
});
