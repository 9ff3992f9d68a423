import { installAfresh, launchProductionApp, moveAppTo } from '@/dev/native/production-app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { notifications, PERMISSIONS, tapNotification } from '@/dev/native/notifications';
import { shareFromOutside } from '@/dev/native/share-intent';
import { nativeDatabases } from '@/dev/native/sqlite';
import { examPage } from '@/e2e/support/pictures';

async function fire(label, event, ...values) {
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => void fireEvent(control, event, ...values));
}
const press = (label) => fire(label, 'press');
const type = (label, text) => fire(label, 'changeText', text);

async function typeQuestion(title) {
  await press('Add question');
  await press('Type a question');
  await type('Title', title);
  await type('Question text', 'Find the limit.');
  await press('Save');
  await screen.findByRole('tab', { name: 'Library', selected: true });
}

const picture = async () => ({
  mimeType: 'image/jpeg',
  bytes: new Uint8Array(await examPage(1).toBuffer()),
});
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

beforeEach(async () => {
  exitApp.mockClear();
  await installAfresh();
});

test('acceptance 11: a share launches the app, is saved once, and control returns', async () => {
  shareFromOutside([await picture()]);
  await launchProductionApp();
  await type('Title', 'Shared Q1');
  await press('Save');
  if (Platform.OS === 'android') await waitFor(() => expect(exitApp).toHaveBeenCalledTimes(1));
  else await screen.findByText(/^Question saved\. To go back, tap/);
  expect(notifications.prompts).toBe(0);

  screen.unmount();
  await launchProductionApp();
  await press('Allow');
  await waitFor(() => expect(notifications.pending.size).toBe(60));
  await press('Library');
  expect(await screen.findByTestId('question-card')).toHaveTextContent(/Shared Q1/);
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('the first save asks for permission once, and a refusal shows until it is lifted', async () => {
  notifications.answer = PERMISSIONS.refused;
  await launchProductionApp();
  await screen.findByText(/No questions yet/);
  expect(notifications.prompts).toBe(0);

  await typeQuestion('Limits Q1');
  await waitFor(() => expect(notifications.prompts).toBe(1));
  await typeQuestion('Limits Q2');
  await press('Today');
  await press('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(notifications.prompts).toBe(1);
  expect(notifications.pending.size).toBe(0);

  notifications.permission = PERMISSIONS.granted;
  act(() => moveAppTo('active'));
  await waitFor(() => expect(notifications.pending.size).toBe(60));
  expect([...notifications.pending.values()][0].content.body).toBe('2 questions ready for review');
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('a tap on a reminder opens Today, also from a cold start with a review unfinished', async () => {
  await launchProductionApp();
  await typeQuestion('Limits Q1');
  act(() => router.push('/chronic'));
  act(tapNotification);
  await screen.findByRole('tab', { name: 'Today', selected: true });

  await press('Library');
  fireEvent.press(await screen.findByTestId('question-card'));
  await press('Review now');
  await screen.findByLabelText('Close review');
  screen.unmount();
  tapNotification();
  await launchProductionApp();
  await screen.findByText('Continue');
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('leaving the app rebuilds the reminders without waiting for a timer', async () => {
  notifications.permission = PERMISSIONS.granted;
  await launchProductionApp();
  await typeQuestion('Limits Q1');
  await waitFor(() => expect(notifications.pending.size).toBe(60));
  await press('Settings');
  await press('Daily reminder');
  await act(async () => moveAppTo('background'));
  expect(notifications.pending.size).toBe(0);
});

if (Platform.OS === 'android') {
  test('a recreated activity carries on with the open database, and can wipe it', async () => {
    await launchProductionApp();
    await typeQuestion('Limits Q1');
    screen.unmount();
    await launchProductionApp();
    for (const name of ['Settings', 'Wipe', 'Wipe']) await press(name);
    await screen.findByText(/No questions yet/);
    expect([...nativeDatabases.stored.keys()]).toEqual([expect.stringContaining('notebook-2.db')]);
  });

  test('Back closes a dialog first, then the sheet, and only then returns to the sender', async () => {
    const back = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await launchProductionApp();
    await act(async () => shareFromOutside([await picture()]));
    await type('Title', 'Not wanted');
    await back();
    await screen.findByText('Discard your changes?');
    await back();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();

    await back();
    await press('Discard');
    await screen.findByText(/No questions yet/);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
