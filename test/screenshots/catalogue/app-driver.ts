import { expect, type Locator, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '../../../mobile/i18n/languages';
import { submitSignInForm } from '../../browser/support';
import type { ClinicFixture } from '../../support/clinic-fixture';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/i18n/locales');

/** Operates the app in either language. A `key` is `locale-file:path.to.message`. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {}

  /** Matches the whole message, with any text in place of its placeholders. */
  getPattern(key: string): RegExp {
    const [fileName, messagePath] = key.split(':');
    const filePath = path.join(LOCALES_DIRECTORY, this.language, `${fileName}.json`);
    const messages = JSON.parse(readFileSync(filePath, 'utf8'));
    const message = messagePath.split('.').reduce((parent, name) => parent?.[name], messages);
    if (typeof message !== 'string') throw new Error(`No message has the key ${key}.`);
    const source = message.replace(/[.?+*()[\]|$^]/g, '\\$&').replace(/{{.+?}}/g, '.+');
    return new RegExp(`^${source}$`);
  }

  getControl(role: Parameters<Page['getByRole']>[0], key: string): Locator {
    // An open sheet follows the screen in the document.
    return this.page.getByRole(role, { name: this.getPattern(key) }).last();
  }

  getText(key: string): Locator {
    return this.page.getByText(this.getPattern(key)).filter({ visible: true }).last();
  }

  pressButton(key: string): Promise<void> {
    return this.getControl('button', key).click();
  }

  fillField(key: string, text: string): Promise<void> {
    return this.getControl('textbox', key).fill(text);
  }

  expectText(key: string): Promise<void> {
    return expect(this.getText(key)).toBeVisible();
  }

  async dismissToast(key: string): Promise<void> {
    await this.getText(key).dispatchEvent('click');
    await expect(this.getText(key)).toBeHidden();
  }

  /** Navigates without a reload, which is faster and also works offline. */
  openPath(appPath: string): Promise<void> {
    return this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, appPath);
  }

  async signIn(account: Pick<ClinicFixture, 'provider' | 'password'>): Promise<void> {
    await submitSignInForm(this.page, account, this.language);
    await this.expectText('home:tiles.approved');
  }

  async signInAndSync(clinic: ClinicFixture): Promise<void> {
    await this.signIn(clinic);
    await this.expectText('sync:lastSync.synced.today');
  }
}
