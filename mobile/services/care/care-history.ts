import { foldForSearch } from '@shanko/domain';
import { sql } from 'kysely';

import { decodeJson, type JsonText } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';

/** Bounds the read, so that a form opens equally fast in a clinic of any size. */
export const MAX_HISTORY_LENGTH = 300;

/** A text as it was typed, and the key that all ways of typing it share. */
export interface Term {
  text: string;
  key: string;
}

/** One earlier service or escalation of this clinic. */
export interface CareHistoryEntry {
  /** The complaint together with the symptoms that the MHV reported. */
  presentation: Term;
  diagnosis: Term;
  treatment: Term;
  advice: Term;
  medicines: { name: Term; dose: Term; days: Term }[];
}

export function describePresentation(complaint: string, symptoms: string[]): string {
  return [complaint, ...symptoms].join(' ');
}

// Folding is the slow step, and a clinic repeats the same few texts.
function createTermFactory(): (text: string) => Term {
  const termsByText = new Map<string, Term>();
  return (text) => {
    const term = termsByText.get(text) ?? { text, key: foldForSearch(text) };
    termsByText.set(text, term);
    return term;
  };
}

/** The most recent services, newest first. */
export async function loadServiceHistory(database: LocalDatabase): Promise<CareHistoryEntry[]> {
  const rows = await database
    .selectFrom('services')
    .leftJoin('referrals', 'referrals.id', 'services.referralId')
    .select([
      'services.data as service',
      sql<JsonText<string[]> | null>`referrals.data -> 'symptoms'`.as('symptoms'),
    ])
    .orderBy('servedAt', 'desc')
    .limit(MAX_HISTORY_LENGTH)
    .execute();
  const toTerm = createTermFactory();
  return rows.map((row) => {
    const service = decodeJson(row.service);
    const symptoms = row.symptoms ? decodeJson(row.symptoms) : [];
    return {
      presentation: toTerm(describePresentation(service.complaint, symptoms)),
      diagnosis: toTerm(service.diagnosisText),
      treatment: toTerm(service.treatment),
      advice: toTerm(service.advice ?? ''),
      medicines: service.medicines.map(({ name, dose, days }) => ({
        name: toTerm(name),
        dose: toTerm(dose),
        days: toTerm(String(days)),
      })),
    };
  });
}

/** The escalations of the most recent referrals, newest first. */
export async function loadEscalationHistory(database: LocalDatabase): Promise<CareHistoryEntry[]> {
  const recentReferralIds = database
    .selectFrom('referrals')
    .select('id')
    .where('status', '=', 'escalated')
    .orderBy('createdAt', 'desc')
    .limit(MAX_HISTORY_LENGTH);
  const rows = await database
    .selectFrom('referrals')
    .innerJoin('escalations', 'escalations.referralId', 'referrals.id')
    .select(['referrals.data as referral', 'escalations.data as escalation'])
    .where('referrals.id', 'in', recentReferralIds)
    .orderBy('referrals.createdAt', 'desc')
    .execute();
  const toTerm = createTermFactory();
  return rows.map((row) => {
    const escalation = decodeJson(row.escalation);
    const { reason, symptoms } = decodeJson(row.referral);
    return {
      presentation: toTerm(describePresentation(reason, symptoms)),
      diagnosis: toTerm(escalation.provisionalDiagnosis),
      treatment: toTerm(escalation.pretransferTreatment ?? ''),
      advice: toTerm(''),
      medicines: [],
    };
  });
}
