export { expect } from '@playwright/test';

export { test } from './fixtures';
export { signIn, submitSignInForm } from './sign-in';
export { startTapCounter } from './tap-counter';
