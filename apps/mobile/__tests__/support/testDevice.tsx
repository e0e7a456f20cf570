/** A phone for Jest: the real device modules, with in-memory storage and the in-memory server. */
import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildSubmission, createEmail, TEST_PASSWORD } from '../../../../test/support/fixtures';
import { createMemoryApi, createScriptedChannel, TRANSPORTS } from '../../../../test/support/memoryClients';
import { createMemoryFileStorage } from '../../../../test/support/memoryFiles';
import { createMemoryServer } from '../../../../test/support/memoryServer';
import { openSqlJsDatabase } from '../../../../test/support/sqlJsDatabase';
import { App } from '../../App';
import { createDeviceModules } from '../../src/platform/device/deviceModules';
import { useConnectionStore } from '../../src/stores/connection';
import { useRevocationStore } from '../../src/stores/revocations';
import { useSessionStore } from '../../src/stores/session';
import { useToastMessageStore } from '../../src/stores/toasts';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function createNotificationSpy() {
  return {
    requestPermission: jest.fn().mockResolvedValue(undefined),
    show: jest.fn().mockResolvedValue(undefined),
    setReminders: jest.fn().mockResolvedValue(undefined),
    dismissAll: jest.fn().mockResolvedValue(undefined),
    onTap: jest.fn(() => jest.fn()),
  };
}

/** Drops what a killed process would lose. */
function clearProcessMemory() {
  useSessionStore.getState().account?.close();
  for (const store of [useSessionStore, useRevocationStore, useConnectionStore, useToastMessageStore])
    store.setState(store.getInitialState());
}
afterEach(clearProcessMemory);

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function openTab(name) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await act(async () => fireEvent(field, 'blur'));
}

/** The server already has an account, `device.user`, which is not signed in yet. */
export async function createTestDevice({ server = createMemoryServer(), platformOverrides = {} } = {}) {
  const network = { transport: TRANSPORTS.online };
  const database = await openSqlJsDatabase();
  const platform = {
    ...createDeviceModules('https://api.fbo.example'),
    createApi: (options) => createMemoryApi(server, network, options),
    channel: createScriptedChannel(server, network),
    openDatabase: async () => database,
    preferenceStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileStorage: createMemoryFileStorage(),
    notifications: createNotificationSpy(),
    crashReporter: { recordError: jest.fn() },
    generateId: randomUUID,
    ...platformOverrides,
  };

  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  const { token } = server.handleRequest(undefined, 'signUp', [credentials]);
  const api = createMemoryApi(server, { transport: TRANSPORTS.online }, { token });
  /** `api` acts as the same user on another device. */
  const user = { credentials, api, submitTrip: (overrides) => api.submitTrip(buildSubmission(overrides)) };

  let app;
  /** Starts the app, killing it first if it is running. */
  async function launchApp() {
    app?.unmount();
    clearProcessMemory();
    app = render(<App platform={platform} />);
    await screen.findAllByRole('heading');
  }

  /** Mounts the app again in the same process, as Android does after a change of font size. */
  async function recreateActivity() {
    app.unmount();
    app = render(<App platform={platform} />);
    await screen.findAllByRole('heading');
  }

  async function submitSignIn({ email, password } = credentials) {
    await fillField('E-mail', email);
    await fillField('Password', password);
    await pressButton('Sign in');
  }

  async function launchSignedIn() {
    await launchApp();
    await submitSignIn();
    await screen.findByText(/^All stations/);
  }

  return {
    server,
    network,
    database,
    platform,
    user,
    launchApp,
    recreateActivity,
    submitSignIn,
    launchSignedIn,
  };
}
