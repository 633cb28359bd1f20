/** Returns a PushSender that delivers nothing and appends each `{ deviceIds, payload }` to `sends`. */
export function createFakePushSender() {
  const sends = [];
  return {
    sends,
    async send(deviceIds, payload) {
      sends.push({ deviceIds, payload });
    },
  };
}
