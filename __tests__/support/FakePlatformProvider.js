import { createFakeDevice } from '../../dev/fakes/device';
import { PlatformContext } from '../../src/platform/PlatformContext';

const { platform } = createFakeDevice({});

/** A `wrapper` for rendering one component without a screen. */
const FakePlatformProvider = ({ children }) => (
  <PlatformContext value={platform}>{children}</PlatformContext>
);

export default FakePlatformProvider;
