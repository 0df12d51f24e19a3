import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/device';
import { createQueryClient } from '../../src/api/queryClient';
import { PlatformContext } from '../../src/platform/PlatformContext';

/** Renders `useHook` with a query cache. Returns renderHook's result and the fake `device`. */
export const renderApiHook = async useHook => {
  const device = createFakeDevice({});
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <PlatformContext value={device.platform}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </PlatformContext>
  );
  return { ...(await renderHook(useHook, { wrapper })), device };
};
