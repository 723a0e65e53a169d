import { describe, expect, it } from 'vitest';

import {
  approveReferral,
  rejectReferral,
  saveEscalation,
  saveService,
} from '../../../test/support/phone-actions';
import {
  ACTED_AT,
  buildEscalateChange,
  buildRecords,
  buildReferral,
  SERVICE_FIELDS,
} from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { limitFreePages } from '../../../test/support/test-sqlite';
import { isDiskFullError } from '../../lib/database/sqlite-driver';
import { loadDraft, saveDraft } from '../store/drafts';
import { decideReferral, servePatient } from './referral-actions';

const APPROVED_RECORDS = buildRecords({ referrals: [buildReferral({ status: 'approved' })] });
const DRAFT_KEY = {
  providerId: 'provider-1',
  referralId: 'referral-1',
  entity: 'service',
} as const;
const DRAFT = { ...SERVICE_FIELDS, ageYears: '26', medicines: [] };
const SUBMISSION = {
  id: 'service-1',
  referralId: 'referral-1',
  form: { ...SERVICE_FIELDS, ageYears: 26 },
  prefilledAgeYears: 26,
};

describe('decideReferral', () => {
  it('shows an approval and its income before any sync', async () => {
    const { phone } = await createSyncedPhone(buildRecords());

    await approveReferral(phone);

    expect(await phone.loadRecords()).toMatchObject({
      referrals: [{ status: 'approved', decidedBy: 'provider-1', decidedAt: ACTED_AT }],
      incomeEntries: [{ status: 'approved', amountBdt: 50 }],
    });
    expect(await phone.listUnsent()).toMatchObject([{ change: { baseVersion: 1 } }]);
  });

  it('blocks a second decision', async () => {
    const { phone } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);

    await expect(rejectReferral(phone)).rejects.toMatchObject({ code: 'already_decided' });
    expect(await phone.listUnsent()).toHaveLength(1);
  });

  it('saves no rejection without a reason', async () => {
    const { phone } = await createSyncedPhone(buildRecords());
    const decision = { referralId: 'referral-1', status: 'rejected', rejectReason: '' } as const;

    await expect(decideReferral(phone.context, decision)).rejects.toThrow('reason_length');
    expect(await phone.listUnsent()).toEqual([]);
  });
});

describe('servePatient', () => {
  it('saves one service when Save is tapped three times', async () => {
    const { phone, server } = await createSyncedPhone(APPROVED_RECORDS);

    await Promise.all([1, 2, 3].map(() => servePatient(phone.context, SUBMISSION)));
    await phone.sync();

    expect(server.records.services).toHaveLength(1);
  });

  it('sends a corrected age', async () => {
    const { phone, server } = await createSyncedPhone(APPROVED_RECORDS);

    await saveService(phone, 'referral-1', { ageYears: 62 });
    await phone.sync();

    expect(server.records.patients).toMatchObject([{ ageYears: 62 }]);
  });

  it('omits an age that was left as prefilled', async () => {
    const { phone } = await createSyncedPhone(APPROVED_RECORDS);

    await saveService(phone);

    const [entry] = await phone.listUnsent();
    expect(entry.change.payload).not.toHaveProperty('ageYears');
  });

  it('deletes the draft with the save', async () => {
    const { phone } = await createSyncedPhone(APPROVED_RECORDS);
    await saveDraft(phone.context.database, DRAFT_KEY, DRAFT, 'change-1');

    await saveService(phone);

    expect(await loadDraft(phone.context.database, DRAFT_KEY)).toBeNull();
  });

  it('keeps the care when a pull moved the referral while the form was open', async () => {
    const { phone, server } = await createSyncedPhone(APPROVED_RECORDS);
    server.receiveChange(buildEscalateChange());
    await phone.sync();

    expect(await saveService(phone)).toBe('conflict');
    await phone.sync();

    expect(server.records.services).toMatchObject([{ applied: false }]);
  });

  it('saves nothing and keeps the draft when the disk is full', async () => {
    const { phone } = await createSyncedPhone(APPROVED_RECORDS);
    const { database } = phone.context;
    await saveDraft(database, DRAFT_KEY, DRAFT, 'change-1');
    const recordsBeforeSave = await phone.loadRecords();
    // One free page fits the outbox row, so the save fails halfway, at the service.
    await limitFreePages(database, 1);

    const save = saveService(phone, 'referral-1', { advice: 'ক'.repeat(1500) });

    await expect(save).rejects.toSatisfy(isDiskFullError);
    expect(await phone.loadRecords()).toEqual(recordsBeforeSave);
    expect(await phone.listUnsent()).toEqual([]);
    expect(await loadDraft(database, DRAFT_KEY)).toEqual(DRAFT);
  });
});

describe('escalateReferral', () => {
  it('escalates a referral whose approval and service are still unsent', async () => {
    const { phone, server } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    await saveService(phone);

    await saveEscalation(phone);
    await phone.sync();

    expect(server.records).toMatchObject({
      referrals: [{ status: 'escalated' }],
      services: [{ applied: true }],
      escalations: [{ applied: true }],
    });
  });
});
