import { expect, it } from 'vitest';

import {
  buildPatient,
  buildReferral,
  ESCALATION_FIELDS,
} from '../../../test/support/record-factories';
import { createSyncedPhone, createTestContext } from '../../../test/support/synced-phone';
import { escalateReferral } from '../referrals/referral-actions';
import { loadDraft, saveDraft } from './drafts';

const KEY = { providerId: 'provider-1', referralId: 'referral-1', entity: 'escalation' } as const;

it('returns the latest draft after the app is killed', async () => {
  const { phone } = await createSyncedPhone();
  await saveDraft(
    phone.context.database,
    KEY,
    { ...ESCALATION_FIELDS, reason: 'শ্বাস' },
    'change-1',
  );
  await saveDraft(phone.context.database, KEY, ESCALATION_FIELDS, 'change-1');

  await phone.restart();

  expect(await loadDraft(phone.context.database, KEY)).toEqual(ESCALATION_FIELDS);
});

it('keeps a draft when the server ends the session', async () => {
  const { phone, server } = await createSyncedPhone();
  await saveDraft(phone.context.database, KEY, ESCALATION_FIELDS, 'change-1');

  await phone.signOut('unauthorized');
  await phone.signIn(server.getCredentials());

  expect(await loadDraft(phone.context.database, KEY)).toEqual(ESCALATION_FIELDS);
});

it('ignores a draft write that arrives after the form was saved', async () => {
  const referral = buildReferral({ status: 'approved' });
  const context = await createTestContext({ patients: [buildPatient()], referrals: [referral] });
  await escalateReferral(context, {
    id: 'change-1',
    referralId: referral.id,
    form: ESCALATION_FIELDS,
  });

  await saveDraft(context.database, KEY, ESCALATION_FIELDS, 'change-1');

  expect(await loadDraft(context.database, KEY)).toBeNull();
});

it.each([{ referralId: 'referral-2' }, { providerId: 'provider-2' }, { entity: 'service' }])(
  'does not return the draft for %o',
  async (overrides) => {
    const { database } = await createTestContext();
    await saveDraft(database, KEY, ESCALATION_FIELDS, 'change-1');

    expect(await loadDraft(database, { ...KEY, ...overrides })).toBeNull();
  },
);
