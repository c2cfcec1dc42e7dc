/** Calls `listener(module)` after each handshake. Returns the function that unsubscribes. */
export function subscribeToConnects(connection, listener) {
  return connection.store.subscribe(({ status, module }, previous) => {
    if (status === 'connected' && previous.status !== 'connected') listener(module);
  });
}
