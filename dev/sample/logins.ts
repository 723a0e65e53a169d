/** The password of every sample provider. */
export const SAMPLE_PASSWORD = 'shanko-sample';

/** The key with which `npm run dev:refer` calls the intake API. */
export const SAMPLE_INTAKE_KEY = 'shanko-sample-intake-key';
