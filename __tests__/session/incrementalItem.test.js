import { createFakeDevice } from '../../dev/fakes/device';
import { createIncrementalItem } from '../../src/session/incrementalItem';

const KEY = 'drafts';
const LONG_ANSWER = 'Metformin '.repeat(2000);
const STORAGE_ERROR = new Error('The disk is full');

const buildDrafts = answers => ({
  visit1: { answers: { medicines: LONG_ANSWER, ...answers } },
});

let device;
let storage;
let writeValue;

const readAfterRestart = () => createIncrementalItem(storage, KEY).readValue();
const getStoredItems = () => device.store.getState().cacheItems;

beforeEach(async () => {
  device = createFakeDevice({});
  storage = device.platform.cacheStorage;
  ({ writeValue } = createIncrementalItem(storage, KEY));
  await writeValue(buildDrafts({ pain: '' }));
  await writeValue(buildDrafts({ pain: 'K' }));
  jest.spyOn(storage, 'setItem');
});

it('does not write an unchanged long answer again', async () => {
  await writeValue(buildDrafts({ pain: 'Kn' }));

  expect(storage.setItem).toHaveBeenCalledTimes(1);
  expect(storage.setItem.mock.lastCall[1]).not.toContain('Metformin');
});

it('writes only the latest of several queued edits', async () => {
  await Promise.all(
    ['Kn', 'Kne', 'Knee'].map(pain => writeValue(buildDrafts({ pain }))),
  );

  expect(storage.setItem).toHaveBeenCalledTimes(1);
  expect(storage.setItem.mock.lastCall[1]).toContain('Knee');
});

it.each([
  ['a changed answer', buildDrafts({ pain: 'Knee' })],
  ['a reverted answer', buildDrafts({ pain: '' })],
  ['a long change', buildDrafts({ pain: LONG_ANSWER })],
  ['a removed key', { visit1: { answers: { pain: 'K' } } }],
  [
    'a second draft',
    { ...buildDrafts({ pain: 'K' }), visit2: { answers: {} } },
  ],
])('restores %s after a restart', async (_name, drafts) => {
  await writeValue(drafts);

  expect(await readAfterRestart()).toEqual(drafts);
});

it('keeps the edits from before a restart when it writes later ones', async () => {
  const restartedItem = createIncrementalItem(storage, KEY);
  const { visit1 } = await restartedItem.readValue();

  await restartedItem.writeValue(
    buildDrafts({ ...visit1.answers, fever: 'no' }),
  );

  expect(await readAfterRestart()).toEqual(
    buildDrafts({ pain: 'K', fever: 'no' }),
  );
});

it('reads a snapshot that has no snapshotId', async () => {
  await storage.clear();
  await storage.setItem(KEY, JSON.stringify(buildDrafts()));

  expect(await readAfterRestart()).toEqual(buildDrafts());
});

it('ignores the changes to an earlier snapshot', async () => {
  const drafts = buildDrafts({ pain: LONG_ANSWER });
  jest.spyOn(storage, 'removeItem').mockResolvedValue();

  await writeValue(drafts);

  expect(await readAfterRestart()).toEqual(drafts);
});

it('ignores the changes to a lost snapshot', async () => {
  await storage.removeItem(KEY);

  expect(await readAfterRestart()).toBeNull();
});

describe('after a snapshot could not be written', () => {
  beforeEach(async () => {
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);
    await expect(writeValue(buildDrafts({ pain: LONG_ANSWER }))).rejects.toBe(
      STORAGE_ERROR,
    );
  });

  it('keeps the drafts that were written last', async () => {
    expect(await readAfterRestart()).toEqual(buildDrafts({ pain: 'K' }));
  });

  it('stores everything with the next edit', async () => {
    const drafts = buildDrafts({ pain: LONG_ANSWER, fever: 'no' });

    await writeValue(drafts);

    expect(await readAfterRestart()).toEqual(drafts);
  });
});

it('erases a deleted draft while another remains', async () => {
  await writeValue({ visit2: { answers: {} } });

  expect(JSON.stringify(getStoredItems())).not.toContain('visit1');
});

it('leaves no item after null is written', async () => {
  await writeValue(null);

  expect(getStoredItems()).toEqual({});
});
