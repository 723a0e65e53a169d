import { describe, expect, it } from 'vitest';

import { buildMhv } from '../test/support/record-factories';
import { calculateScore, rankMhvs } from './scoreboard';

/** Takes counts by MHV id and status. */
function buildActivity({ referrals = {}, meetings = {} }) {
  const toCounts = (countsByMhv) =>
    Object.keys(countsByMhv).flatMap((mhvId) =>
      Object.entries(countsByMhv[mhvId]).map(([status, count]) => ({ mhvId, status, count })),
    ) as never[];
  return { referralCounts: toCounts(referrals), meetingCounts: toCounts(meetings) };
}

function listRankedIds(mhvs, counts) {
  return rankMhvs(mhvs.map(buildMhv), buildActivity(counts)).map((row) => row.mhv.id);
}

describe('calculateScore', () => {
  it.each([
    ['pending', 0],
    ['approved', 2],
    ['served', 2],
    ['escalated', 2],
    ['rejected', 0],
  ])('scores a referral that is %s as %i', (status, score) => {
    const activity = buildActivity({ referrals: { a: { [status]: 1 } } });
    expect(calculateScore(activity, 'a')).toMatchObject({ referralsSent: 1, score });
  });

  it.each([
    ['pending', 0],
    ['approved', 3],
    ['disapproved', 0],
  ])('scores a meeting that is %s as %i', (status, score) => {
    const activity = buildActivity({ meetings: { a: { [status]: 1 } } });
    expect(calculateScore(activity, 'a').score).toBe(score);
  });
});

describe('rankMhvs', () => {
  const MHVS = [
    { id: 'a', name: 'Amena' },
    { id: 'b', name: 'Bithi' },
  ];

  it('orders by score before referrals sent', () => {
    const counts = {
      referrals: { a: { approved: 3 }, b: { approved: 2 } },
      meetings: { b: { approved: 1 } },
    };
    expect(listRankedIds(MHVS, counts)).toEqual(['b', 'a']);
  });

  it('orders equal scores by referrals sent', () => {
    const referrals = { a: { approved: 1 }, b: { approved: 1, rejected: 1 } };
    expect(listRankedIds(MHVS, { referrals })).toEqual(['b', 'a']);
  });

  it.each([
    ['amena', 'Bithi'],
    ['আমেনা', 'কমলা'],
    ['রফিক', 'রিনা'],
  ])('orders %s before %s when score and referrals sent are equal', (firstName, secondName) => {
    const mhvs = [
      { id: 'a', name: secondName },
      { id: 'b', name: firstName },
    ];
    const referrals = { a: { approved: 1 }, b: { approved: 1 } };
    expect(listRankedIds(mhvs, { referrals })).toEqual(['b', 'a']);
  });

  it('is empty when the month has no activity', () => {
    expect(listRankedIds(MHVS, {})).toEqual([]);
  });

  it('lists an MHV without activity once another has some', () => {
    expect(listRankedIds(MHVS, { meetings: { b: { pending: 1 } } })).toEqual(['a', 'b']);
  });

  it('lists an inactive MHV only if they have activity', () => {
    const inactiveMhvs = MHVS.map((mhv) => ({ ...mhv, active: false }));
    expect(listRankedIds(inactiveMhvs, { meetings: { b: { disapproved: 1 } } })).toEqual(['b']);
  });
});
