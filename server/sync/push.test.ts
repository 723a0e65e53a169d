import { MAX_CHANGES_PER_PUSH, MAX_MEDICINES_PER_SERVICE } from '@shanko/domain';
import { describe, expect, test } from 'vitest';

import {
  ACTED_AT,
  buildApproveChange,
  buildEscalateChange,
  buildMeetingChange,
  buildRejectChange,
  buildServeChange,
} from '../../test/support/record-factories';
import { SERVER_TIME, setUpServerFixture } from '../../test/support/server-fixture';

const fixture = setUpServerFixture();

describe('applying changes', () => {
  test('applies a batch in order and returns each new version', async () => {
    const { phone, selectRows } = await fixture.createClinic();
    const changes = [
      buildApproveChange(),
      buildServeChange(),
      buildEscalateChange({ payload: { from: 'served' } }),
    ];

    const { results } = await phone.push(changes);

    expect(results).toEqual(
      changes.map(({ id }, index) => ({ id, outcome: 'applied', version: index + 2 })),
    );
    expect(await selectRows('referrals')).toMatchObject([
      { status: 'escalated', version: 4, updatedAt: SERVER_TIME },
    ]);
  });

  test('takes the amount from the rates, not from the payload', async () => {
    const { phone, selectRows } = await fixture.createClinic();
    const change = buildMeetingChange();
    await phone.push([{ ...change, payload: { ...change.payload, amountBdt: 9999 } }]);
    expect(await selectRows('incomeEntries')).toMatchObject([
      { status: 'approved', amountBdt: 100 },
    ]);
  });

  test('takes the decider from the token, not from the payload', async () => {
    const { phone, provider, selectRows } = await fixture.createClinic();
    const change = buildMeetingChange();
    await phone.push([{ ...change, payload: { ...change.payload, decidedBy: 'other' } }]);
    expect(await selectRows('meetings')).toMatchObject([
      { decidedBy: provider.id, decidedAt: ACTED_AT },
    ]);
  });

  test('answers a conflict with the stored record', async () => {
    const { phone, selectRows } = await fixture.createClinic();
    await phone.push([buildRejectChange()]);

    const { results } = await phone.push([buildApproveChange()]);

    const [record] = await selectRows('referrals');
    expect(results).toMatchObject([
      { outcome: 'conflict', record: { ...record, status: 'rejected' } },
    ]);
  });

  test('stores a service that loses a conflict as not applied', async () => {
    const { phone, selectRows } = await fixture.createClinic();

    await phone.push([buildRejectChange(), buildServeChange()]);

    expect(await selectRows('services')).toMatchObject([{ applied: false }]);
  });

  test('measures the escalation window from the stored service', async () => {
    const { phone } = await fixture.createClinic();
    fixture.advanceClock(12 * 24 * 3_600_000);
    await phone.push([buildApproveChange(), buildServeChange()]);
    const createdAt = '2027-01-18T05:00:00.000Z';

    const { results } = await phone.push([
      buildEscalateChange({ createdAt, payload: { from: 'served' } }),
    ]);

    expect(results).toMatchObject([{ outcome: 'conflict' }]);
  });

  test('lets a meeting decision replace one from an earlier push', async () => {
    const { phone, selectRows } = await fixture.createClinic();
    const approval = buildMeetingChange();
    await phone.push([approval]);
    const payload = { status: 'disapproved', decisionReason: 'সভা হয়নি', replaces: [approval.id] };

    await phone.push([buildMeetingChange({ payload })]);

    expect(await selectRows('incomeEntries')).toMatchObject([
      { status: 'disapproved', amountBdt: 100 },
    ]);
  });

  test('accepts a full batch of the largest services', async () => {
    const { phone, selectRows } = await fixture.createClinic();
    await phone.push([buildApproveChange()]);
    const [shortText, longText] = ['🩺'.repeat(200), '🩺'.repeat(2000)];
    const payload = {
      complaint: longText,
      diagnosisCode: shortText,
      diagnosisText: longText,
      treatment: longText,
      advice: longText,
      medicines: Array(MAX_MEDICINES_PER_SERVICE).fill({
        name: shortText,
        dose: shortText,
        days: 90,
      }),
    };

    await phone.push(
      Array.from({ length: MAX_CHANGES_PER_PUSH }, () => buildServeChange({ payload })),
    );

    expect(await selectRows('services')).toHaveLength(MAX_CHANGES_PER_PUSH);
  });
});

describe('repeated changes', () => {
  test('a repeated batch gets the same reply and takes no new stamp', async () => {
    const { phone } = await fixture.createClinic();
    const changes = [buildApproveChange(), buildRejectChange(), buildServeChange()];
    const firstReply = await phone.push(changes);

    expect(await phone.push(changes)).toEqual(firstReply);
  });

  test('a change listed twice in one batch applies once', async () => {
    const { phone } = await fixture.createClinic();
    const change = buildApproveChange();

    const { results } = await phone.push([change, change]);

    expect(results).toEqual(Array(2).fill({ id: change.id, outcome: 'applied', version: 2 }));
  });

  test('a refused change is evaluated again', async () => {
    const { phone } = await fixture.createClinic();
    const serve = buildServeChange();
    expect((await phone.push([serve])).results).toMatchObject([{ error: { code: 'not_yet' } }]);

    const { results } = await phone.push([buildApproveChange(), serve]);

    expect(results[1].outcome).toBe('applied');
  });

  test.each([
    ['service', buildServeChange],
    ['escalation', buildEscalateChange],
  ])('the id of a stored %s is refused under another change id', async (_entity, buildChange) => {
    const { phone } = await fixture.createClinic();
    await phone.push([buildApproveChange(), buildChange({ recordId: 'care-1' })]);

    const { results } = await phone.push([
      buildChange({ recordId: 'care-1', payload: { referralId: 'referral-2' } }),
    ]);

    expect(results).toMatchObject([{ outcome: 'refused', error: { code: 'duplicate_record' } }]);
  });
});

describe('malformed input', () => {
  test.each([
    [
      'a short reason',
      { payload: { from: 'pending', status: 'rejected', rejectReason: 'no' } },
      'payload.rejectReason: must be 5 to 300',
    ],
    ['a NUL character', { recordId: 'a\0b' }, 'recordId: must not contain NUL'],
    [
      'a huge list',
      { payload: { medicines: Array(100_000).fill(0) } },
      'payload.medicines: has too many items',
    ],
  ])('a change with %s is refused alone', async (_name, overrides, expectedMessage) => {
    const { phone } = await fixture.createClinic();
    const malformed = { ...buildApproveChange(), ...overrides };

    const { results } = await phone.push([malformed, buildApproveChange()]);

    const error = { code: 'invalid_change', message: expect.stringContaining(expectedMessage) };
    expect(results).toMatchObject([{ id: malformed.id, error }, { outcome: 'applied' }]);
  });

  test('a change without an id is refused with a null id', async () => {
    const { phone } = await fixture.createClinic();

    expect((await phone.push([null])).results).toMatchObject([{ id: null, outcome: 'refused' }]);
  });

  test('a batch over the limit is rejected whole', async () => {
    const { phone } = await fixture.createClinic();
    const changes = Array(MAX_CHANGES_PER_PUSH + 1).fill(buildApproveChange());

    expect((await phone.post('/sync/push', { changes })).status).toBe(400);
  });

  test('a seen that was never issued applies nothing', async () => {
    const { phone, selectRows } = await fixture.createClinic();

    const reply = await phone.post('/sync/push', { changes: [buildApproveChange()], seen: '1' });

    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'server_behind' } } });
    expect(await selectRows('referrals')).toMatchObject([{ status: 'pending' }]);
  });
});
