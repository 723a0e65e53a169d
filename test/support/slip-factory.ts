import type { Clinic, Escalation, Patient, Provider, Referral } from '@shanko/domain';

import { createSlip, type Slip } from '../../mobile/services/slip/slip-content';
import { COLLEAGUE } from './memory-server';
import {
  buildClinic,
  buildEscalation,
  buildMhv,
  buildPatient,
  buildProvider,
  buildReferral,
} from './record-factories';

export interface SlipOverrides {
  clinic?: Partial<Clinic>;
  provider?: Partial<Provider>;
  patient?: Partial<Patient>;
  referral?: Partial<Referral>;
  escalation?: Partial<Escalation>;
}

/** The slip of an emergency escalation that the signed-in provider made. */
export function buildSlip(overrides: SlipOverrides = {}): Slip {
  const detail = {
    referral: buildReferral({ status: 'escalated', ...overrides.referral }),
    patient: buildPatient(overrides.patient),
    mhv: buildMhv(),
    services: [],
    escalations: [buildEscalation(overrides.escalation)],
  };
  const directory = { clinic: buildClinic(overrides.clinic), mhvs: [], providers: [COLLEAGUE] };
  const slip = createSlip(detail, directory, buildProvider(overrides.provider));
  if (!slip) throw new Error('createSlip returned null for an escalated referral.');
  return slip;
}
