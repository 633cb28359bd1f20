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
