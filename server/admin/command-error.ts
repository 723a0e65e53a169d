/** A failure that the operator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}
