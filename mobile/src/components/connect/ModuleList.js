import { useFocusEffect } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, useState } from 'react';
import { MODULE_MODEL } from '../../constants/module.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useConnection, useDiscovery } from '../../hooks/stores.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Caption, SectionHeading } from '../common/typography.js';
import { ModuleRow } from './ModuleRow.js';

/** Scans while its screen has focus, and connects to the module that is tapped. */
export function ModuleList({ onConnected }) {
  const { discovery, connection } = useServices();
  const nearbyModules = useDiscovery((state) => state.nearbyModules);
  const scanError = useDiscovery((state) => state.scanError);
  const lastModule = useConnection((state) => state.module);
  const [attempt, setAttempt] = useState(null);
  const isConnecting = attempt !== null && !attempt.error;

  useFocusEffect(
    useCallback(() => {
      if (isConnecting) return undefined;
      discovery.startScan();
      return () => discovery.stopScan();
    }, [discovery, isConnecting]),
  );

  // The last module can also reconnect by itself, without a tap.
  useEffect(
    () =>
      connection.store.subscribe(({ status }, previous) => {
        if (status === 'connected' && previous.status !== 'connected') onConnected();
      }),
    [connection, onConnected],
  );

  function connectTo(module) {
    setAttempt({ module });
    connection.connect(module).then(onConnected, (error) => setAttempt({ module, error }));
  }

  // A module that the system still holds connected does not advertise.
  const isLastModuleMissing = lastModule && !nearbyModules.some(({ id }) => id === lastModule.id);
  const modules = isLastModuleMissing
    ? [{ ...lastModule, rssi: null }, ...nearbyModules]
    : nearbyModules;

  return (
    <>
      {attempt?.error && (
        <Banner tone="error" icon={TriangleAlert} message={attempt.error.userMessage}>
          <Button variant="link" label="Retry" onPress={() => connectTo(attempt.module)} />
        </Banner>
      )}
      {scanError && (
        <Banner tone="error" icon={TriangleAlert} message={scanError.userMessage}>
          <Button variant="link" label="Search again" onPress={() => discovery.startScan()} />
        </Banner>
      )}
      {modules.length > 0 && <SectionHeading>Nearby modules</SectionHeading>}
      {modules.map((module) => (
        <ModuleRow
          key={module.id}
          module={module}
          isLastConnected={module.id === lastModule?.id}
          isConnecting={isConnecting && attempt.module.id === module.id}
          disabled={isConnecting}
          onPress={() => connectTo(module)}
        />
      ))}
      {modules.length > 0 && (
        <Caption>Tap your module. The first time, accept your phone’s request to pair.</Caption>
      )}
      {modules.length === 0 && !scanError && (
        <EmptyState
          title="Looking for your module"
          message={`Switch your ${MODULE_MODEL} on and keep it within a few metres.`}
        />
      )}
    </>
  );
}
