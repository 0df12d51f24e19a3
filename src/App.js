import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import QueryProvider from './api/QueryProvider';
import { ErrorBoundary } from './components/feedback';
import PrivacyProvider from './components/privacy/PrivacyProvider';
import { ToastHost } from './components/ui';
import './i18n';
import RootNavigator from './navigation/RootNavigator';
import { PlatformContext } from './platform/PlatformContext';
import useAppStartup from './session/useAppStartup';
import { useSessionStore } from './store/sessionStore';
import { createThemedStyles } from './theme';

/** @param {{ platform: import('./platform/contracts').Platform }} props */
const App = ({ platform }) => {
  const styles = useStyles();
  const isSessionRestored = useAppStartup(platform);
  const token = useSessionStore(state => state.session?.token);

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <ErrorBoundary>
            <PrivacyProvider>
              {/* The key gives each session a new query cache and navigation history. */}
              {isSessionRestored && (
                <QueryProvider key={token}>
                  <RootNavigator />
                </QueryProvider>
              )}
              <ToastHost />
            </PrivacyProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.screenBackground },
}));

export default App;
