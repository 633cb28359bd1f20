/** A failure that the developer fixes outside the code. `runScript` prints its message without a stack. */
export class SetupError extends Error {}
