/** Ends a command with a message in place of a stack trace. */
export function exitWithError(...lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}
