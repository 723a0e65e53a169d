import { expect, signIn, test } from './support';

for (const language of ['bn', 'en'] as const) {
  test(`the app reopens on Home in ${language} while the server is unreachable`, async ({
    page,
    clinic,
    network,
  }) => {
    await signIn(page, clinic, language);

    await network.blockApi();
    await page.reload();

    await expect(page.getByText(clinic.name)).toBeVisible();
  });
}
