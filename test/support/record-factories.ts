import {
  changeSchema,
  createEmptyRecordSet,
  type Change,
  type Clinic,
  type CurrentRecords,
  type Escalation,
  type EscalationForm,
  type IncentiveRate,
  type Meeting,
  type Mhv,
  type Patient,
  type Provider,
  type Referral,
  type Service,
} from '@shanko/domain';
import { randomUUID } from 'node:crypto';
import type { IntakeRecords } from '../../dev/intake-client';

export const REFERRED_AT = '2027-01-10T03:00:00.000Z';
export const ACTED_AT = '2027-01-10T05:00:00.000Z';

export const RATES: IncentiveRate[] = [
  { sourceType: 'referral', amountBdt: 50, effectiveFrom: '2020-01-01' },
  { sourceType: 'meeting', amountBdt: 100, effectiveFrom: '2020-01-01' },
];

export const SERVICE_FIELDS = {
  complaint: 'জ্বর ও গলা ব্যথা',
  diagnosisCode: null,
  diagnosisText: 'সর্দি-জ্বর',
  treatment: 'ওষুধ দেওয়া হয়েছে',
  medicines: [{ name: 'Paracetamol 500 mg', dose: '1+1+1', days: 5 }],
  advice: null,
  followUpDate: null,
};

export const ESCALATION_FIELDS: EscalationForm = {
  emergency: true,
  reason: 'শ্বাসকষ্ট বাড়ছে',
  provisionalDiagnosis: 'নিউমোনিয়া',
  pretransferTreatment: null,
  transportArranged: true,
};

export function buildClinic(overrides: Partial<Clinic> = {}): Clinic {
  return {
    id: 'clinic-1',
    name: 'বানিয়াপাড়া কমিউনিটি ক্লিনিক',
    union: 'চরপাড়া',
    upazila: 'সদর',
    uhcName: 'সদর উপজেলা স্বাস্থ্য কমপ্লেক্স',
    ...overrides,
  };
}

export function buildProvider(overrides: Partial<Provider> = {}): Provider {
  return {
    id: 'provider-1',
    name: 'নাসরিন আক্তার',
    phone: '+8801300000000',
    email: null,
    clinicId: 'clinic-1',
    role: 'provider',
    lastSyncAt: null,
    ...overrides,
  };
}

export function buildMhv(overrides: Partial<Mhv> = {}): Mhv {
  return {
    id: 'mhv-1',
    name: 'সালমা বেগম',
    phone: '+8801300000101',
    clinicId: 'clinic-1',
    villages: ['পূর্বপাড়া'],
    active: true,
    ...overrides,
  };
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: 'patient-1',
    clinicId: 'clinic-1',
    name: 'রহিমা খাতুন',
    ageYears: 26,
    sex: 'female',
    village: 'পূর্বপাড়া',
    householdId: 'HH-0412',
    phone: null,
    ...overrides,
  };
}

export function buildReferral(overrides: Partial<Referral> = {}): Referral {
  return {
    id: 'referral-1',
    patientId: 'patient-1',
    mhvId: 'mhv-1',
    clinicId: 'clinic-1',
    createdAt: REFERRED_AT,
    reason: 'তিন দিন ধরে জ্বর',
    visitNotes: null,
    symptoms: ['জ্বর'],
    vitals: { tempC: 38.5 },
    urgency: 'routine',
    status: 'pending',
    rejectReason: null,
    decidedAt: null,
    decidedBy: null,
    version: 1,
    updatedAt: REFERRED_AT,
    ...overrides,
  };
}

/** Pending referrals `referral-1` to `referral-COUNT`. */
export function buildReferrals(count: number): Referral[] {
  return Array.from({ length: count }, (_, index) =>
    buildReferral({ id: `referral-${index + 1}` }),
  );
}

export function buildService(overrides: Partial<Service> = {}): Service {
  return {
    id: 'service-1',
    clinicId: 'clinic-1',
    referralId: 'referral-1',
    providerId: 'provider-1',
    applied: true,
    servedAt: ACTED_AT,
    ...SERVICE_FIELDS,
    ...overrides,
  };
}

export function buildEscalation(overrides: Partial<Escalation> = {}): Escalation {
  return {
    id: 'escalation-1',
    clinicId: 'clinic-1',
    referralId: 'referral-1',
    providerId: 'provider-1',
    applied: true,
    createdAt: ACTED_AT,
    ...ESCALATION_FIELDS,
    ...overrides,
  };
}

export function buildMeeting(overrides: Partial<Meeting> = {}): Meeting {
  return {
    id: 'meeting-1',
    mhvId: 'mhv-1',
    clinicId: 'clinic-1',
    createdAt: REFERRED_AT,
    date: '2027-01-09',
    village: 'পূর্বপাড়া',
    topic: 'শিশুর টিকা',
    attendees: 12,
    durationMin: 45,
    notes: null,
    status: 'pending',
    decisionReason: null,
    decidedAt: null,
    decidedBy: null,
    decisionId: null,
    version: 1,
    ...overrides,
  };
}

/** One patient with one pending referral, and one pending meeting. */
export function buildIntake(overrides: IntakeRecords = {}): IntakeRecords {
  return {
    patients: [buildPatient()],
    referrals: [buildReferral()],
    meetings: [buildMeeting()],
    ...overrides,
  };
}

/** The records of `buildIntake`, and both rates. */
export function buildRecords(overrides: Partial<CurrentRecords> = {}): CurrentRecords {
  return { ...createEmptyRecordSet(), ...buildIntake(), incentiveRates: RATES, ...overrides };
}

type ChangeOverrides = Partial<Omit<Change, 'payload'>> & { payload?: object };

function buildChange(defaults: ChangeOverrides, overrides: ChangeOverrides = {}): Change {
  return changeSchema.parse({
    id: randomUUID(),
    recordId: randomUUID(),
    baseVersion: 1,
    createdAt: ACTED_AT,
    ...defaults,
    ...overrides,
    payload: { ...defaults.payload, ...overrides.payload },
  });
}

export function buildApproveChange(overrides?: ChangeOverrides): Change {
  const payload = { from: 'pending', status: 'approved' };
  return buildChange(
    { entity: 'referral', op: 'update', recordId: 'referral-1', payload },
    overrides,
  );
}

export function buildRejectChange(overrides?: ChangeOverrides): Change {
  const payload = { status: 'rejected', rejectReason: 'একই রেফারেল দুইবার', ...overrides?.payload };
  return buildApproveChange({ ...overrides, payload });
}

export function buildServeChange(overrides?: ChangeOverrides): Change {
  const payload = { from: 'approved', referralId: 'referral-1', ...SERVICE_FIELDS };
  return buildChange({ entity: 'service', op: 'create', payload }, overrides);
}

export function buildEscalateChange(overrides?: ChangeOverrides): Change {
  const payload = { from: 'approved', referralId: 'referral-1', ...ESCALATION_FIELDS };
  return buildChange({ entity: 'escalation', op: 'create', payload }, overrides);
}

export function buildMeetingChange(overrides?: ChangeOverrides): Change {
  const payload = { from: 'pending', status: 'approved' };
  return buildChange(
    { entity: 'meeting', op: 'update', recordId: 'meeting-1', payload },
    overrides,
  );
}
