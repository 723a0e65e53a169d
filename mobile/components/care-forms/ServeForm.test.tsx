import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import {
  buildPatient,
  buildReferral,
  buildService,
  SERVICE_FIELDS,
} from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import ServeScreen from '../../app/(clinic)/referral/[id]/serve';
import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { createQueryClient } from '../../lib/query-client';
import { refreshTimeStore } from '../../stores/time-store';
import { AppFrame } from '../shell/AppFrame';
import { STACK_OPTIONS } from '../shell/stack-options';
import { Text } from '../ui';

jest.mock('../../contexts/ClinicServicesContext', () => ({ useClinicServices: jest.fn() }));

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
let phone;

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openForm() {
  act(() => router.push('/referral/referral-1/serve'));
  await screen.findByLabelText('প্রধান সমস্যা');
}

async function openDatePicker() {
  await pressButton('ফলোআপ (ঐচ্ছিক)');
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(async () => {
  ({ phone } = await createSyncedPhone({
    patients: [buildPatient()],
    referrals: [buildReferral({ status: 'approved' })],
    services: [buildService({ referralId: 'earlier-referral' })],
  }));
  useClinicServices.mockReturnValue({ context: phone.context, requestSync: jest.fn() });
  refreshTimeStore(phone.context.clock);
  const queryClient = createQueryClient();
  renderRouter(
    {
      _layout: () => (
        <QueryClientProvider client={queryClient}>
          <AppFrame>
            <Stack screenOptions={STACK_OPTIONS} />
          </AppFrame>
        </QueryClientProvider>
      ),
      'referral/[id]/index': () => <Text>Referral detail</Text>,
      'referral/[id]/serve': ServeScreen,
    },
    { initialUrl: '/referral/referral-1' },
  );
  await screen.findByText('Referral detail');
  await openForm();
  dismissKeyboard.mockClear();
});

// renderRouter installs fake timers.
afterEach(() => jest.useRealTimers());

it('opens the date picker with tomorrow as its minimum', async () => {
  expect(await openDatePicker()).toMatchObject({ minimumDate: new Date(2027, 0, 11) });
});

it('saves the date that was picked', async () => {
  await pressButton(SERVICE_FIELDS.diagnosisText);
  await pressButton(SERVICE_FIELDS.treatment);
  const { onValueChange } = await openDatePicker();
  await act(async () => onValueChange({}, new Date(2027, 2, 1)));

  await pressButton('সেবা সংরক্ষণ করুন');

  await waitFor(() => expect(screen).toHavePathname('/referral/referral-1'));
  expect((await phone.loadRecords()).services).toContainEqual(
    expect.objectContaining({ referralId: 'referral-1', followUpDate: '2027-03-01' }),
  );
});

it('asks for the numeric keypad for age and days', async () => {
  await pressButton('Paracetamol 500 mg');
  expect(screen.getByLabelText('বয়স (বছর)')).toHaveProp('inputMode', 'numeric');
  expect(screen.getByPlaceholderText('১–৯০')).toHaveProp('inputMode', 'numeric');
});

it('closes the keyboard when a suggestion is chosen', async () => {
  await pressButton(SERVICE_FIELDS.diagnosisText);
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes the keyboard when a save fails validation', async () => {
  await pressButton('সেবা সংরক্ষণ করুন');
  expect(screen.getAllByText('এই ঘরটি পূরণ করুন।')).toHaveLength(2);
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('leaves on the back button and keeps what was typed', async () => {
  await act(async () => fireEvent.changeText(screen.getByLabelText('প্রধান সমস্যা'), 'কাশি'));

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen).toHavePathname('/referral/referral-1');
  await act(() => jest.runOnlyPendingTimersAsync());
  await openForm();

  expect(screen.getByLabelText('প্রধান সমস্যা')).toHaveDisplayValue('কাশি');
});
