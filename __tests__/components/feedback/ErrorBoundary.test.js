import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/device';
import { ErrorBoundary } from '../../../src/components/feedback';
import { ThemedText } from '../../../src/components/ui';
import { PlatformContext } from '../../../src/platform/PlatformContext';
import { useConnectionStore } from '../../../src/store/connectionStore';

const CACHE_ITEMS = { queryCache: 'queries', precheckinDrafts: 'drafts' };

let device;
let shouldThrow;

const Content = () => {
  if (shouldThrow) {
    throw new TypeError('items is undefined');
  }
  return <ThemedText>Home</ThemedText>;
};

const pressRetry = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  shouldThrow = true;
  device = createFakeDevice({ initialState: { cacheItems: CACHE_ITEMS } });
  await render(
    <PlatformContext value={device.platform}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </PlatformContext>,
  );
});

afterEach(() => console.error.mockRestore());

it("shows a plain message in place of the error's text", () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).not.toBeOnTheScreen();
});

it('hides the splash screen', () => {
  expect(device.store.getState().isSplashVisible).toBe(false);
});

it('renders the content again on Retry', async () => {
  shouldThrow = false;

  await pressRetry();

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

it('keeps the cache on the first Retry', async () => {
  await pressRetry();

  expect(device.store.getState().cacheItems).toEqual(CACHE_ITEMS);
});

it('discards the cached queries, but not the drafts, when the error repeats', async () => {
  await pressRetry();
  await pressRetry();

  expect(device.store.getState().cacheItems).toEqual({
    precheckinDrafts: 'drafts',
  });
});

it('keeps the cache when the error repeats offline', async () => {
  await act(() => useConnectionStore.setState({ isDeviceOnline: false }));

  await pressRetry();
  await pressRetry();

  expect(device.store.getState().cacheItems).toEqual(CACHE_ITEMS);
});
