import { EXPO_PORT, LOCAL_API_URL, LOCAL_APP_URL } from './addresses';
import { SAMPLE_PASSWORD } from './sample/logins';
import { createEmptyClinicStaff, createSampleStaff, type ClinicStaff } from './sample/staff';

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(15)}${value}`;
}

function formatLogins(label: string, { providers }: ClinicStaff): string[] {
  return providers.map(({ phone, email }) =>
    formatRow(label, `${phone.replace('+88', '')} or ${email}`),
  );
}

export function formatStartupMessage(lanHost: string, hasSampleClinics: boolean): string {
  const sampleLines = [
    ...formatLogins('Sample clinic', createSampleStaff()),
    ...formatLogins('Empty clinic', createEmptyClinicStaff()),
    formatRow('Password', SAMPLE_PASSWORD),
    '',
    '`npm run dev:refer` sends a new referral to the sample clinic.',
  ];
  return [
    '',
    'Shanko',
    formatRow('Browser', LOCAL_APP_URL),
    formatRow('Phone', `exp://${lanHost}:${EXPO_PORT} (Expo Go, on the same network)`),
    formatRow('API', LOCAL_API_URL),
    '',
    ...(hasSampleClinics
      ? sampleLines
      : ['The database holds real clinics, so no sample was added.']),
    'Mail and SMS are printed here. Ctrl-C stops everything.',
    '',
  ].join('\n');
}
