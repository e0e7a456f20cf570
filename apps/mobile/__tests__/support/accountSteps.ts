/** Steps and queries that the account tests share. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSubmission } from '../../../../test/support/fixtures';
import { TRANSPORTS } from '../../../../test/support/memoryClients';
import { useSessionStore } from '../../src/stores/session';
import { openTab, pressButton } from './testDevice';

export const findStationList = () => screen.findByText(/^All stations/);
export const findSignInScreen = () => screen.findByRole('heading', { name: 'Sign in' });
export const getAccount = () => useSessionStore.getState().account;

export async function toggleSwitch(name) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(control));
}

/** Presses the last match, which is the button of an open dialog. */
export async function pressDialogButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressDialogButton(/^Sign out/);
  await findSignInScreen();
}

/** Leaves the device offline. */
export async function queueRequestOffline(device) {
  const submission = buildSubmission();
  device.network.transport = TRANSPORTS.offline;
  await act(() => getAccount().outbox.submitTrip(submission));
  return submission;
}

export async function listFilledTables({ database }) {
  const tables = await database.getAllAsync(`select name from sqlite_master where type = 'table'`, []);
  const filledTables = [];
  for (const { name } of tables) {
    if ((await database.getAllAsync(`select 1 from ${name}`, [])).length > 0) filledTables.push(name);
  }
  return filledTables;
}
