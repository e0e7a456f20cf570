import { screen, waitFor } from '@testing-library/react-native';
import { TRANSPORTS } from '../../../test/support/memoryClients';
import { createTestDevice, fillField, openTab, pressButton } from './support/testDevice';

let device;
beforeEach(async () => {
  device = await createTestDevice();
  await device.user.api.saveProfile({
    version: 1,
    fullName: 'Test Captain',
    aircraft: [{ tailNumber: 'N123AB', type: 'GLF6' }],
  });
  await device.launchSignedIn();
  await openTab('Profile');
});

function waitForSavedProfile(expected) {
  return waitFor(async () => expect(await device.user.api.fetchProfile()).toMatchObject(expected));
}

async function addAircraft(tailNumber) {
  await pressButton('Add aircraft');
  await fillField('Tail number', tailNumber);
  await fillField('Aircraft type', 'c68a');
  await pressButton('Save');
}

it('adds a loyalty program', async () => {
  await pressButton('Add program');
  await fillField('Program name', 'Stay Club');
  await fillField('Member number', 'SC-1');
  await pressButton('Save');
  await waitForSavedProfile({
    loyaltyPrograms: [{ kind: 'hotel', programName: 'Stay Club', memberNumber: 'SC-1' }],
  });
});

it('shows a repeated tail number on its field', async () => {
  await addAircraft(' n123ab ');
  expect(await screen.findByHintText('This tail number is already in your profile.')).toHaveDisplayValue(
    'N123AB',
  );
});

it('adds an aircraft once when it is saved again after a lost reply', async () => {
  device.network.transport = TRANSPORTS.responseLost;
  await addAircraft('ph-jtr');
  await screen.findByText(/^Not saved. No connection/);
  device.network.transport = TRANSPORTS.online;
  await pressButton('Save');

  await screen.findByText('Profile saved');
  await waitForSavedProfile({ aircraft: [{ tailNumber: 'N123AB' }, { tailNumber: 'PH-JTR', type: 'C68A' }] });
});

it("keeps another device's edit of a different field", async () => {
  await pressButton('Edit details');
  await device.user.api.saveProfile({ version: 2, phone: '+1 201 555 0100' });
  await fillField('Company', 'Example Air');
  await pressButton('Save');
  await waitForSavedProfile({ phone: '+1 201 555 0100', company: 'Example Air' });
});

it('asks before dropping typed text', async () => {
  await pressButton('Edit details');
  await fillField('Company', 'Example Air');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Example Air');
});

it('confirms the e-mail address with the mailed code', async () => {
  await pressButton(/^Confirm your e-mail/);
  await fillField('6-digit code', device.server.getMailedCode(device.user.credentials.email, 'verify'));
  await pressButton('Confirm');
  await waitForSavedProfile({ emailVerified: true });
});
