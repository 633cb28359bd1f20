/** Returns an in-memory PushService. `emitMessage(payload)` calls every `onMessage` handler. */
export function createFakePushService() {
  const handlers = new Set();
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emitMessage(payload) {
      handlers.forEach(handler => handler(payload));
    },
    isRegistered: () => isRegistered,
  };
}
