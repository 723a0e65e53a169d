const PARENT_CHECK_INTERVAL_MS = 500;

/** Ends a command with a message in place of a stack trace. */
export function exitWithError(...lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}

/** Calls `listener` on each termination signal, and after the parent process has exited. */
export function subscribeToTermination(listener: () => void): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, listener);

  // npm forwards SIGTERM to the script's shell, and dash then exits without passing it on.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) listener();
  }, PARENT_CHECK_INTERVAL_MS).unref();
}
