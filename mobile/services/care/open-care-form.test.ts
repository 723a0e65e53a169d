import { describe, expect, it } from 'vitest';

import {
  buildEscalation,
  buildPatient,
  buildReferral,
  buildService,
  ESCALATION_FIELDS,
} from '../../../test/support/record-factories';
import { createTestContext } from '../../../test/support/synced-phone';
import { saveDraft } from '../store/drafts';
import { openCareForm } from './open-care-form';

function createContext(status, options = {}) {
  return createTestContext({
    patients: [buildPatient()],
    referrals: [buildReferral({ status })],
    ...options,
  });
}

async function openForm(entity, status, options) {
  return openCareForm(await createContext(status, options), entity, 'referral-1');
}

describe('a step that is not allowed', () => {
  it.each([
    ['service', 'pending'],
    ['service', 'served'],
    ['service', 'escalated'],
    ['service', 'rejected'],
    ['escalation', 'pending'],
    ['escalation', 'escalated'],
    ['escalation', 'rejected'],
  ])('blocks the %s form of a referral that is %s', async (entity, status) => {
    expect(await openForm(entity, status)).toEqual({ blockReason: status });
  });

  it('blocks an escalation 8 days after the service', async () => {
    const options = { services: [buildService()], now: '2027-01-18T05:00:00.000Z' };
    expect(await openForm('escalation', 'served', options)).toEqual({
      blockReason: 'windowClosed',
    });
  });

  it('reports a referral that the phone does not have', async () => {
    expect(await openForm('service', 'approved', { referrals: [] })).toEqual({
      blockReason: 'missing',
    });
  });
});

describe('initial values', () => {
  it('prefills a service with the complaint and age, and no medicine', async () => {
    const { setup } = await openForm('service', 'approved');
    expect(setup.initialValues).toMatchObject({
      complaint: 'তিন দিন ধরে জ্বর',
      ageYears: '26',
      medicines: [],
    });
  });

  it("prefills an escalation with the referral's reason", async () => {
    const { setup } = await openForm('escalation', 'approved');
    expect(setup.initialValues).toMatchObject({ reason: 'তিন দিন ধরে জ্বর', emergency: false });
  });

  it('prefills an escalation from the service', async () => {
    const { setup } = await openForm('escalation', 'served', { services: [buildService()] });
    expect(setup.initialValues).toMatchObject({
      reason: 'জ্বর ও গলা ব্যথা',
      provisionalDiagnosis: 'সর্দি-জ্বর',
      pretransferTreatment: 'ওষুধ দেওয়া হয়েছে\nParacetamol 500 mg',
    });
  });

  it('prefills an escalation from the latest one that lost a conflict', async () => {
    const escalations = [
      buildEscalation({ id: 'escalation-1', applied: false, reason: 'আগের কারণ' }),
      buildEscalation({
        id: 'escalation-2',
        applied: false,
        createdAt: '2027-01-10T06:00:00.000Z',
      }),
    ];
    const { setup } = await openForm('escalation', 'served', {
      services: [buildService()],
      escalations,
    });
    expect(setup.initialValues).toEqual(ESCALATION_FIELDS);
  });

  it('prefers the draft', async () => {
    const context = await createContext('approved');
    const { setup } = await openCareForm(context, 'escalation', 'referral-1');
    await saveDraft(context.database, setup.draftKey, ESCALATION_FIELDS, setup.recordId);

    expect(await openCareForm(context, 'escalation', 'referral-1')).toMatchObject({
      setup: { hasDraft: true, initialValues: ESCALATION_FIELDS },
    });
  });
});
