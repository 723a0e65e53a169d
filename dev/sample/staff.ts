import type { Clinic, IncentiveRate, Mhv, Provider } from '@shanko/domain';

/** A clinic and the people who work for it. */
export interface ClinicStaff {
  clinic: Clinic;
  /** The first one does most of the work. */
  providers: [Provider, ...Provider[]];
  mhvs: Mhv[];
}

const SAMPLE_CLINIC_ID = 'baniapara';

export const SAMPLE_RATES: IncentiveRate[] = [
  { sourceType: 'referral', amountBdt: 50, effectiveFrom: '2020-01-01' },
  { sourceType: 'meeting', amountBdt: 100, effectiveFrom: '2020-01-01' },
];

const MHV_ASSIGNMENTS = [
  { name: 'সালমা বেগম', villages: ['পূর্বপাড়া', 'বানিয়াপাড়া'] },
  { name: 'রিনা দাস', villages: ['চরপাড়া', 'পালপাড়া'] },
  { name: 'সুমন আলী', villages: ['মধ্যপাড়া'] },
  { name: 'মোছাঃ শাপলা খাতুন', villages: ['কাশিপুর', 'নয়াহাটি'] },
  { name: 'মোঃ রাসেল মিয়া', villages: ['উত্তরকান্দা'] },
  { name: 'ফারজানা ইয়াসমিন', villages: ['শিমুলতলী'] },
  { name: 'তপন বর্মণ', villages: ['বিলপাড়'] },
];

/** A number in the block 01300-000000 to 01300-000999, which reads as fictional. */
export function formatSamplePhone(serial: number): string {
  return `+8801300000${String(serial).padStart(3, '0')}`;
}

function createProvider(clinicId: string, serial: number, name: string, mailbox: string): Provider {
  return {
    id: `${clinicId}-${mailbox}`,
    name,
    phone: formatSamplePhone(serial),
    email: `${mailbox}@${clinicId}.example`,
    clinicId,
    role: 'provider',
    lastSyncAt: null,
  };
}

export function createSampleStaff(clinicId = SAMPLE_CLINIC_ID): ClinicStaff {
  return {
    clinic: {
      id: clinicId,
      name: 'বানিয়াপাড়া কমিউনিটি ক্লিনিক',
      union: 'কাশিপুর',
      upazila: 'শাপলাগঞ্জ',
      uhcName: 'শাপলাগঞ্জ উপজেলা স্বাস্থ্য কমপ্লেক্স',
    },
    providers: [
      createProvider(clinicId, 1, 'নাসরিন আক্তার', 'nasrin'),
      createProvider(clinicId, 2, 'মোঃ কামরুল হাসান', 'kamrul'),
    ],
    mhvs: MHV_ASSIGNMENTS.map((assignment, index) => ({
      ...assignment,
      id: `mhv-${index + 1}`,
      phone: formatSamplePhone(101 + index),
      clinicId,
      active: true,
    })),
  };
}

/** A clinic that has just opened: one provider and no MHVs. */
export function createEmptyClinicStaff(): ClinicStaff {
  const clinicId = 'notunchar';
  return {
    clinic: {
      ...createSampleStaff(clinicId).clinic,
      name: 'নতুনচর কমিউনিটি ক্লিনিক',
      union: 'নতুনচর',
    },
    providers: [createProvider(clinicId, 3, 'সুমিত্রা রায়', 'sumitra')],
    mhvs: [],
  };
}
