import {
  getReferralNumber,
  type Escalation,
  type Patient,
  type Provider,
  type Timestamp,
  type Vitals,
} from '@shanko/domain';
import type { ParseKeys } from 'i18next';

import { i18n } from '../../i18n';
import { LANGUAGES, type Language } from '../../i18n/languages';
import { convertToFahrenheit, createFormatter } from '../../lib/format';
import { findCurrentCare } from '../care/care-records';
import type { ReferralDetail } from '../referrals/referral-detail';
import type { Directory } from '../store/directory';

export interface SlipField {
  label: string;
  value: string;
}

/** The texts of a slip, for both the screen and the page. Each label is in both languages. */
export interface Slip {
  title: string;
  number: SlipField;
  /** Null unless the escalation is an emergency. */
  emergencyMark: string | null;
  facilityFields: SlipField[];
  patientFields: SlipField[];
  vitalsTitle: string;
  vitalFields: SlipField[];
  /** The texts that the provider typed. */
  clinicalFields: SlipField[];
  transferFields: SlipField[];
  replyTitle: string;
  replyLabels: string[];
}

// Phone numbers and vitals are printed once, in the Latin digits that hospital records use.
const { formatPhone } = createFormatter('en');

function joinLanguages(getText: (language: Language) => string): string {
  return LANGUAGES.map(getText).join(' / ');
}

function translate(key: ParseKeys<'slip'>): string {
  return joinLanguages((language) => i18n.getFixedT(language, 'slip')(key));
}

function formatTime(time: Timestamp): string {
  return LANGUAGES.map((language) => createFormatter(language).formatDateAndTime(time)).join('\n');
}

function createField(labelKey: ParseKeys<'slip'>, value: string | null | undefined): SlipField {
  return { label: translate(labelKey), value: value || '—' };
}

function listPatientFields(patient: Patient): SlipField[] {
  return [
    createField('fields.patient', patient.name),
    createField(
      'fields.age',
      joinLanguages((language) => createFormatter(language).formatAge(patient.ageYears)),
    ),
    createField(
      'fields.sex',
      joinLanguages((language) => i18n.getFixedT(language)(`sex.${patient.sex}`)),
    ),
    createField('fields.village', patient.village),
    createField('fields.patientId', patient.id),
    createField('fields.phone', formatPhone(patient.phone ?? '')),
  ];
}

function listVitalFields({ tempC, bpSys, bpDia, pulse }: Vitals): SlipField[] {
  const temperature = tempC ? `${tempC} °C (${convertToFahrenheit(tempC).toFixed(1)} °F)` : null;
  const bloodPressure = bpSys || bpDia ? `${bpSys ?? '—'}/${bpDia ?? '—'} mmHg` : null;
  return [
    createField('fields.temperature', temperature),
    createField('fields.bloodPressure', bloodPressure),
    createField('fields.pulse', pulse ? `${pulse}/min` : null),
  ];
}

function listTransferFields(
  escalation: Escalation,
  { providers }: Directory,
  signedInProvider: Provider,
): SlipField[] {
  const { id, name } = signedInProvider;
  const phone = formatPhone(signedInProvider.phone);
  const author = [...providers, signedInProvider].find(
    (provider) => provider.id === escalation.providerId,
  );
  return [
    createField('fields.transport', translate(escalation.transportArranged ? 'yes' : 'no')),
    createField('fields.time', formatTime(escalation.createdAt)),
    createField('fields.provider', author?.name),
    // The phone holds no colleague's number, so the contact is always the signed-in provider.
    createField(
      'fields.providerPhone',
      id === escalation.providerId ? phone : `${phone} (${name})`,
    ),
  ];
}

/** Returns null when the referral has no escalation. */
export function createSlip(
  { referral, patient, escalations }: ReferralDetail,
  directory: Directory,
  signedInProvider: Provider,
): Slip | null {
  const escalation = findCurrentCare(escalations);
  if (!escalation) return null;
  const { clinic } = directory;
  return {
    title: translate('title'),
    number: createField('fields.number', getReferralNumber(referral.id)),
    emergencyMark: escalation.emergency ? translate('emergency') : null,
    facilityFields: [
      createField('fields.from', [clinic.name, clinic.union, clinic.upazila].join(', ')),
      createField('fields.to', clinic.uhcName),
    ],
    patientFields: listPatientFields(patient),
    vitalsTitle: translate('vitals'),
    vitalFields: [
      ...listVitalFields(referral.vitals),
      createField('fields.measuredAt', formatTime(referral.createdAt)),
    ],
    clinicalFields: [
      createField('fields.reason', escalation.reason),
      createField('fields.diagnosis', escalation.provisionalDiagnosis),
      createField('fields.treatment', escalation.pretransferTreatment),
    ],
    transferFields: listTransferFields(escalation, directory, signedInProvider),
    replyTitle: translate('reply.title'),
    replyLabels: [
      translate('reply.treatment'),
      translate('reply.advice'),
      translate('reply.signature'),
    ],
  };
}
