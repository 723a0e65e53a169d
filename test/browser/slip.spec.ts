import { getReferralNumber } from '@shanko/domain';

import { expect, test } from './support';
import { getButton, signInAndOpenReferral } from './support/care-forms';

const TYPED_REASON = 'BP <90 & <b>falling</b>';

test.describe('offline', () => {
  let expectedTexts;

  test.beforeEach(async ({ page, clinic, network }) => {
    const { id, patient } = await clinic.addApprovedReferral();
    await clinic.colleague.escalateReferral(id, { reason: TYPED_REASON });
    expectedTexts = [
      'অতি জরুরি / EMERGENCY',
      getReferralNumber(id),
      clinic.name,
      patient.name,
      '38.5 °C',
      TYPED_REASON,
      clinic.colleague.provider.name,
    ];
    // Headless Chromium has no print dialog.
    await page.addInitScript(() => {
      window.print = () => document.body.setAttribute('data-printed', '');
    });
    await signInAndOpenReferral(page, clinic, 'Escalated');
    await network.goOffline();
    await getButton(page, 'Referral slip').click();
  });

  test('the slip is readable on screen', async ({ page }) => {
    for (const text of expectedTexts) {
      await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
    }
  });

  test('the slip is printed from a frame', async ({ page }) => {
    await getButton(page, 'Print or save as PDF').click();

    const printedBody = page.frameLocator('iframe').locator('body[data-printed]');
    for (const text of expectedTexts) await expect(printedBody).toContainText(text);
  });
});

test('a link to the slip of a referral without an escalation explains', async ({
  page,
  clinic,
}) => {
  const { id } = await clinic.addApprovedReferral();
  await signInAndOpenReferral(page, clinic);

  await page.goto(`/referral/${id}/slip`);

  await expect(page.getByText('There is no slip yet')).toBeVisible();
});
