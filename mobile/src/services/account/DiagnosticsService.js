import { BackendClient } from './BackendClient.js';

const MAX_COMPONENT_NAMES = 10;

/**
 * Sends diagnostics and usage events while the user's switch is on. An event holds codes and
 * versions only. It never holds an error's message, which can quote a title or a file name.
 */
export class DiagnosticsService {
  #device;
  #preferences;

  constructor({ device, preferences, connection, notices, backup }) {
    this.#device = device;
    this.#preferences = preferences;

    preferences.store.subscribe(({ isDiagnosticsOn }, previous) => {
      // Loading the stored preference triggers this too, so it also counts app starts.
      if (isDiagnosticsOn && !previous.isDiagnosticsOn) this.#sendEvent('started');
    });
    connection.store.subscribe(({ status, module }, previous) => {
      if (status === previous.status) return;
      if (status === 'connected') {
        this.#sendEvent('moduleConnected', { firmwareVersion: module.firmwareVersion });
      } else if (previous.status === 'connected') {
        this.#sendEvent('moduleDisconnected');
      }
    });
    notices.store.subscribe(({ notice }) => {
      if (notice?.tone === 'error') this.#sendEvent('errorShown', { code: notice.code });
    });
    backup.store.subscribe(({ outcome }, previous) => {
      if (!outcome || outcome === previous.outcome) return;
      const { operation, error } = outcome;
      this.#sendEvent(operation, { isSuccess: !error, code: error?.code });
    });
  }

  reportCrash = (error, componentStack) => {
    const componentNames = [...String(componentStack).matchAll(/^\s*(?:at|in) (\w+)/gm)]
      .slice(0, MAX_COMPONENT_NAMES)
      .map(([, name]) => name);
    this.#sendEvent('crash', { errorName: error?.name, componentNames });
  };

  #sendEvent(name, details) {
    const { serverUrls, appInfo, clock } = this.#device;
    if (!this.#preferences.store.getState().isDiagnosticsOn || !serverUrls.backend) return;
    const event = {
      name,
      occurredAt: new Date(clock.now()).toISOString(),
      appVersion: appInfo.version,
      platform: appInfo.platform,
      ...details,
    };
    // An event that cannot be delivered is dropped.
    new BackendClient(this.#device).postEvent(event).catch(() => {});
  }
}
