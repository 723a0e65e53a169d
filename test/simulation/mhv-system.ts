import {
  addCalendarDays,
  createEmptyRecordSet,
  getDhakaDate,
  mergeRecords,
  type RecordSet,
} from '@shanko/domain';
import assert from 'node:assert/strict';

import { createApiClient } from '../support/api-client';
import { buildMeeting, buildPatient, buildReferral } from '../support/record-factories';
import type { Environment, SimulatedClinic } from './environment';
import { selectItem, type Step } from './schedule';

const MHV_IDS = ['mhv-1', 'mhv-2'];

/** One clinic's MHVs, who use the intake API. Every clinic uses the same ids, to expose leaks. */
export class MhvSystem {
  private records = createEmptyRecordSet();

  constructor(
    private readonly environment: Environment,
    readonly clinic: SimulatedClinic,
  ) {}

  addReferral(): Promise<void> {
    const clinicId = this.clinic.id;
    const index = this.records.referrals.length;
    // Two consecutive referrals share a patient.
    const patient = buildPatient({ id: `patient-${Math.floor(index / 2)}`, clinicId });
    const createdAt = new Date(this.environment.clock.timeMs).toISOString();
    const id = `referral-${index}`;
    const referral = buildReferral({ id, clinicId, patientId: patient.id, createdAt });
    return this.sendRecords({ patients: [patient], referrals: [referral] });
  }

  addMeeting(): Promise<void> {
    const id = `meeting-${this.records.meetings.length}`;
    const date = getDhakaDate(new Date(this.environment.clock.timeMs));
    return this.sendRecords({ meetings: [buildMeeting({ id, clinicId: this.clinic.id, date })] });
  }

  editReferral({ targetIndex, variantIndex }: Step): Promise<void> {
    const referral = selectItem(this.records.referrals, targetIndex);
    const edits = {
      vitals: { pulse: 60 + variantIndex },
      mhvId: selectItem(MHV_IDS, variantIndex),
    };
    return this.sendRecords({ referrals: [{ ...referral, ...edits }] });
  }

  editPatient({ targetIndex, variantIndex }: Step): Promise<void> {
    const patient = selectItem(this.records.patients, targetIndex);
    return this.sendRecords({ patients: [{ ...patient, ageYears: variantIndex }] });
  }

  editMeeting({ targetIndex, variantIndex }: Step): Promise<void> {
    const meeting = selectItem(this.records.meetings, targetIndex);
    const possibleEdits = [
      { attendees: 0 },
      { attendees: variantIndex },
      { date: addCalendarDays(meeting.date, 1) },
      { date: addCalendarDays(meeting.date, -1) },
    ];
    const edits = selectItem(possibleEdits, variantIndex);
    return this.sendRecords({ meetings: [{ ...meeting, ...edits }] });
  }

  resendRecords(): Promise<void> {
    const { patients, referrals, meetings } = this.records;
    return this.sendRecords({ patients, referrals, meetings });
  }

  private async sendRecords(writes: Partial<RecordSet>): Promise<void> {
    this.records = mergeRecords(this.records, writes);
    // A restored server can lack the patient of an edited referral.
    const patients = this.records.patients.filter(({ id }) =>
      writes.referrals?.some((referral) => referral.patientId === id),
    );
    const client = createApiClient(this.environment.server.apiUrl, this.clinic.intakeKey);
    const reply = await client.post('/intake', { clinicId: this.clinic.id, patients, ...writes });
    assert.equal(reply.status, 200, `Intake failed: ${JSON.stringify(reply.body)}`);
  }
}
