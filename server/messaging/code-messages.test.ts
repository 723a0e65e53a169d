import { describe, expect, it } from 'vitest';

import { composeCodeMail, composeCodeSms } from './code-messages';

describe('composeCodeMail', () => {
  it('states the code and its lifetime in Bangla and in English', () => {
    const { text } = composeCodeMail('rina@example.org', '042517', 10);

    expect(text).toMatch(/042517\n.*১০ মিনিট/);
    expect(text).toMatch(/042517\n.*10 minutes/);
  });
});

describe('composeCodeSms', () => {
  const { text } = composeCodeSms('+8801300000000', '042517');

  it('holds the code, Bangla and English', () => {
    expect(text).toMatch(/^042517\nসাঁকো.*\nShanko/);
  });

  it('fits one UCS-2 segment', () => {
    expect(text.length).toBeLessThanOrEqual(70);
  });
});
