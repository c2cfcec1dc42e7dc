import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/common/CrashBoundary.js';
import { DoubleTapGuard } from './src/components/common/DoubleTapGuard.js';
import { FailureView } from './src/components/common/FailureView.js';
import { NoticeToast } from './src/components/common/NoticeToast.js';
import { DialogProvider } from './src/components/dialogs/DialogProvider.js';
import { colors } from './src/constants/theme.js';
import { ServicesContext } from './src/contexts/ServicesContext.js';
import { useAppLifecycle } from './src/hooks/useAppLifecycle.js';
import { useStartup } from './src/hooks/useStartup.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { createServices } from './src/services/createServices.js';

const servicesByDevice = new WeakMap();

/** `device` holds every part that touches hardware or the system. See docs/architecture.md. */
export function App({ device }) {
  const services = getServices(device);
  const { status, error, retry } = useStartup(services);
  useAppLifecycle(services);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={ROOT_STYLE}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <CrashBoundary onCrash={services.diagnostics.reportCrash}>
          {status === 'failed' && (
            <FailureView
              message={error.userMessage ?? 'Lugtone could not start.'}
              onRetry={retry}
            />
          )}
          {status === 'ready' && (
            <DialogProvider>
              <RootNavigator />
              <NoticeToast />
              <DoubleTapGuard />
            </DialogProvider>
          )}
        </CrashBoundary>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

/**
 * Android remounts App in the same runtime when it recreates the activity. A second set of services
 * would compete with the first for the module.
 */
function getServices(device) {
  if (!servicesByDevice.has(device)) servicesByDevice.set(device, createServices(device));
  return servicesByDevice.get(device);
}

const ROOT_STYLE = { backgroundColor: colors.background };
