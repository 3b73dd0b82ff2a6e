/** A problem with the installation. Its message is one line that says what to do, and is printed without a stack. */
export class StartupError extends Error {}
