import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';

import {
  ACTED_AT,
  buildEscalation,
  buildReferral,
  buildService,
} from '../../../test/support/record-factories';
import { createTestContext } from '../../../test/support/synced-phone';
import { loadEscalationHistory, loadServiceHistory, MAX_HISTORY_LENGTH } from './care-history';
import {
  rankDiagnoses,
  suggestDiagnoses,
  suggestMedicineNames,
  suggestMedicineOptions,
  suggestSentences,
} from './suggestions';

const FEVER = {
  complaint: 'তিন দিন ধরে জ্বর',
  diagnosisText: 'Fever',
  treatment: 'জ্বরের ওষুধ দেওয়া হয়েছে',
  medicines: [{ name: 'Paracetamol 500 mg', dose: '1+1+1', days: 3 }],
};
const DIARRHOEA = {
  complaint: 'পাতলা পায়খানা',
  diagnosisText: 'Diarrhoea',
  treatment: 'স্যালাইন দেওয়া হয়েছে',
  medicines: [{ name: 'Zinc 20 mg', dose: '1+0+0', days: 10 }],
};

/** `serviceFields` are oldest first. */
async function loadHistory(serviceFields = [FEVER, FEVER, DIARRHOEA]) {
  const services = serviceFields.map((fields, index) =>
    buildService({
      id: `service-${index}`,
      servedAt: addMinutes(ACTED_AT, index).toISOString(),
      ...fields,
    }),
  );
  return loadServiceHistory((await createTestContext({ services })).database);
}

describe('diagnoses', () => {
  function listDiagnoses(history, referral = { reason: 'কাশি', symptoms: [] }) {
    return suggestDiagnoses(rankDiagnoses(history, referral), '');
  }

  it('matches by symptoms when the complaint is worded differently', async () => {
    const { database } = await createTestContext({
      referrals: [buildReferral({ id: 'referral-2', status: 'served', symptoms: ['বমি'] })],
      services: [
        buildService({ ...FEVER, id: 'service-1' }),
        buildService({ ...FEVER, id: 'service-2' }),
        buildService({ ...DIARRHOEA, id: 'service-3', referralId: 'referral-2' }),
      ],
    });
    const referral = { reason: 'পেট খারাপ', symptoms: ['বমি'] };
    expect(listDiagnoses(await loadServiceHistory(database), referral)).toEqual([
      'Diarrhoea',
      'Fever',
    ]);
  });

  it('ranks by frequency when no complaint is similar', async () => {
    expect(listDiagnoses(await loadHistory())).toEqual(['Fever', 'Diarrhoea']);
  });

  it('ranks the diagnosis of a similar complaint first', async () => {
    const referral = { reason: 'সকাল থেকে পাতলা পায়খানা', symptoms: [] };
    expect(listDiagnoses(await loadHistory(), referral)).toEqual(['Diarrhoea', 'Fever']);
  });

  it('merges spellings that differ in case and spaces, and offers the newest', async () => {
    const history = await loadHistory([
      { diagnosisText: 'viral  fever' },
      { diagnosisText: 'Viral fever' },
    ]);
    expect(listDiagnoses(history)).toEqual(['Viral fever']);
  });

  it('reads only the most recent services', async () => {
    const history = await loadHistory([DIARRHOEA, ...Array(MAX_HISTORY_LENGTH).fill(FEVER)]);
    expect(listDiagnoses(history)).toEqual(['Fever']);
  });

  it('offers earlier provisional diagnoses for an escalation', async () => {
    const { database } = await createTestContext({
      referrals: [buildReferral({ status: 'escalated' })],
      escalations: [buildEscalation()],
    });
    const history = await loadEscalationHistory(database);
    expect(listDiagnoses(history)).toEqual(['নিউমোনিয়া']);
  });
});

describe('treatments and advice', () => {
  it("offers only the chosen diagnosis's treatments before typing", async () => {
    const query = { diagnosis: 'diarrhoea', typedText: '' };
    expect(suggestSentences(await loadHistory(), 'treatment', query)).toEqual([
      DIARRHOEA.treatment,
    ]);
  });

  it('completes typed text from every diagnosis', async () => {
    const query = { diagnosis: 'Diarrhoea', typedText: 'জ্বরের' };
    expect(suggestSentences(await loadHistory(), 'treatment', query)).toEqual([FEVER.treatment]);
  });

  it('offers nothing once a suggestion is chosen', async () => {
    const query = { diagnosis: 'Fever', typedText: FEVER.treatment };
    expect(suggestSentences(await loadHistory(), 'treatment', query)).toEqual([]);
  });

  it('offers no blank advice', async () => {
    const query = { diagnosis: 'Fever', typedText: '' };
    expect(suggestSentences(await loadHistory(), 'advice', query)).toEqual([]);
  });
});

describe('medicines', () => {
  it('offers only those given for the diagnosis before typing', async () => {
    const query = { diagnosis: 'Diarrhoea', typedText: '' };
    expect(suggestMedicineNames(await loadHistory(), query)).toEqual(['Zinc 20 mg']);
  });

  it('completes typed text with those given for the diagnosis first', async () => {
    const query = { diagnosis: 'Diarrhoea', typedText: 'MG' };
    expect(suggestMedicineNames(await loadHistory(), query)).toEqual([
      'Zinc 20 mg',
      'Paracetamol 500 mg',
    ]);
  });

  it('omits those already in the form', async () => {
    const query = { diagnosis: '', typedText: '', excludedNames: ['zinc ২০ mg'] };
    expect(suggestMedicineNames(await loadHistory(), query)).toEqual(['Paracetamol 500 mg']);
  });

  it('offers none in a clinic without services', async () => {
    expect(
      suggestMedicineNames(await loadHistory([]), { diagnosis: 'Fever', typedText: '' }),
    ).toEqual([]);
  });

  it('offers only the doses recorded for the same medicine', async () => {
    expect(suggestMedicineOptions(await loadHistory(), 'dose', 'Zinc 20 mg')).toEqual(['1+0+0']);
  });
});
