import { localizeDigits } from '../../../mobile/i18n/numbers';
import { fillEscalateForm } from './actions';
import type { Scenario } from './scenario';

export const visitCareForms: Scenario = async ({ page, app, clinic, captureScreen }) => {
  await clinic.loadSample({ referralCount: 60 });
  const { id } = await clinic.addApprovedReferral();
  await app.signInAndSync(clinic);
  await app.openPath(`/referral/${id}`);

  await app.pressButton('referral:actions.serve');
  await captureScreen('serve', 'care-forms:service.submit');
  await app.fillField('care-forms:service.diagnosis', 'acute');
  await captureScreen('serve-diagnosis-search', 'care-forms:diagnosis.keepText');
  await app.fillField('care-forms:service.diagnosis', 'nasoph');
  await app
    .getControl('group', 'care-forms:diagnosis.results')
    .getByText('Acute nasopharyngitis')
    .click();
  await app.pressButton('care-forms:medicine.add');
  await app.fillField('care-forms:medicine.days', '120');
  await app.pressButton('care-forms:service.submit');
  await captureScreen('serve-errors', 'common:validation.days_range');
  await app.fillField('care-forms:service.treatment', 'পরীক্ষা করে ওষুধ দেওয়া হয়েছে');
  await app.fillField('care-forms:medicine.name', 'প্যারাসিটামল ৫০০ মি.গ্রা.');
  await app.fillField('care-forms:medicine.days', localizeDigits('5', app.language));
  await page.getByRole('radio', { name: localizeDigits('1+1+1', app.language) }).click();
  await captureScreen('serve-filled', 'care-forms:draft.kept');
  await app.pressButton('care-forms:service.submit');
  await captureScreen('serve-saved', 'care-forms:service.saved');

  await app.getText('care-forms:service.saved').waitFor({ state: 'hidden' });
  await app.pressButton('referral:actions.escalate');
  await captureScreen('escalate', 'care-forms:escalation.submit');
  await app.fillField('care-forms:escalation.reason', '');
  await app.pressButton('care-forms:escalation.submit');
  await captureScreen('escalate-errors', 'common:validation.required');
  await app.fillField('care-forms:escalation.reason', 'শ্বাসকষ্ট বেড়েছে');
  await fillEscalateForm(app);
  await captureScreen('escalate-emergency', 'care-forms:escalation.submitEmergency');
  await app.pressButton('care-forms:escalation.submitEmergency');
  await app.dismissToast('care-forms:escalation.saved');

  await app.openPath(`/referral/${id}/slip`);
  await captureScreen('slip', 'slip:printOrSave');
  await app.openPath(`/referral/${id}/serve`);
  await captureScreen('serve-blocked', 'care-forms:blocked.escalated.title');
};
