import type { BrowserContext } from '@playwright/test';

// Chromium logs this for each request that fails while a test has cut the network.
const OFFLINE_REQUEST_ERROR = /net::ERR_INTERNET_DISCONNECTED/;

export interface ConsoleErrors {
  /** Permits errors that the test provokes, such as `/status of 401/` for a wrong password. */
  allow(pattern: RegExp): void;
  listUnexpected(): string[];
}

/** Collects the console errors and uncaught exceptions of every page in `context`. */
export function collectConsoleErrors(context: BrowserContext): ConsoleErrors {
  const messages: string[] = [];
  const allowedPatterns = [OFFLINE_REQUEST_ERROR];

  context.on('console', (message) => {
    if (message.type() === 'error') messages.push(`${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (webError) => {
    const error = webError.error();
    messages.push(error.stack || error.message);
  });

  return {
    allow(pattern) {
      allowedPatterns.push(pattern);
    },
    listUnexpected: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
