/** The logger without a crash-reporting vendor. On a phone it writes to the system log. */
export const consoleLogger = {
  logError: (description, error) => console.error(description, error),
};
