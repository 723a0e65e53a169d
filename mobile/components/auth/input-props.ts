/** The e-mail keyboard is the one that can type both a phone number and an address. */
export const IDENTIFIER_INPUT_PROPS = {
  icon: 'user',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  icon: 'lock',
  password: true,
  autoComplete: 'current-password',
  enterKeyHint: 'done',
} as const;
