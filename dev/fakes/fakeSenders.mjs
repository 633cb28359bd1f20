/** Returns a mailer that delivers nothing and appends each message to `emails`. */
export function createFakeMailer() {
  const emails = [];
  return {
    emails,
    async send(email) {
      emails.push(email);
    },
  };
}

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
