import { expect, test } from './support';
import {
  getButton,
  getField,
  pollServerRecords,
  signInAndOpenServeForm,
} from './support/care-forms';

const SEARCH_URL = '**/icd11?*';

async function chooseCommonCold(page) {
  await getField(page, 'Diagnosis').fill('nasoph');
  await page.getByRole('button', { name: 'Acute nasopharyngitis' }).click();
}

async function expectSavedDiagnosis(page, clinic, diagnosisCode, diagnosisText) {
  await getField(page, 'Treatment given').fill('Examined');
  await getButton(page, 'Save service').click();
  await pollServerRecords(clinic, 'services').toMatchObject([{ diagnosisCode, diagnosisText }]);
}

// The network fixture must exist before the app loads.
test.beforeEach(async ({ page, clinic, network }) => {
  await network.goOnline();
  await clinic.addApprovedReferral();
  await signInAndOpenServeForm(page, clinic);
});

test('a chosen result shows its code and saves it', async ({ page, clinic }) => {
  await chooseCommonCold(page);

  await expect(page.getByRole('group', { name: 'ICD-11 results' })).toBeHidden();
  await expect(page.getByText('CA00')).toBeVisible();
  await expectSavedDiagnosis(page, clinic, 'CA00', 'Acute nasopharyngitis');
});

test('editing a chosen title clears its code', async ({ page, clinic }) => {
  await chooseCommonCold(page);

  await getField(page, 'Diagnosis').press('ControlOrMeta+End');
  await page.keyboard.type(', mild');

  await expectSavedDiagnosis(page, clinic, null, 'Acute nasopharyngitis, mild');
});

test('typing without a pause sends one search', async ({ page }) => {
  const queries = [];
  await page.route(SEARCH_URL, (route) => {
    queries.push(new URL(route.request().url()).searchParams.get('q'));
    return route.fallback();
  });
  await getField(page, 'Diagnosis').focus();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.keyboard.type('fever');
  await page.clock.resume();

  await expect(page.getByRole('group', { name: 'ICD-11 results' })).toBeVisible();
  expect(queries).toEqual(['fever']);
});

test('offline, the search is hidden and the text is saved', async ({ page, clinic, network }) => {
  await network.goOffline();

  await page.getByPlaceholder('Write the diagnosis').fill('fever');

  await expect(page.getByText('ICD-11')).toBeHidden();
  await network.goOnline();
  await expectSavedDiagnosis(page, clinic, null, 'fever');
});

for (const [description, handleRoute] of [
  ['never answers', () => {}],
  ['fails', (route) => route.abort('internetdisconnected')],
]) {
  test(`a search that ${description} leaves the typed text`, async ({ page, clinic }) => {
    await page.route(SEARCH_URL, handleRoute);

    await getField(page, 'Diagnosis').fill('fever');

    await expect(page.getByText('Search is unavailable')).toBeVisible();
    await expectSavedDiagnosis(page, clinic, null, 'fever');
  });
}
