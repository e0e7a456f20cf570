/** An in-memory server for the app's tests, built on the domain rules. The contract suite keeps it faithful. */
import { randomInt, randomUUID } from 'node:crypto';
import {
  codeRequestSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '@planeside/domain/account';
import { ApiError, createValidationError, parseInput } from '@planeside/domain/errors';
import { describeFlightEvent, describeStationAnswer } from '@planeside/domain/inboxText';
import { amendmentSchema, submissionSchema } from '@planeside/domain/prearrival';
import { profileUpdateSchema } from '@planeside/domain/profile';
import { applyProfileUpdate } from '@planeside/domain/profileRules';
import { addFlightEvent, applyCommand, createTrip } from '@planeside/domain/tripLifecycle';
import { isTripUpcoming } from '@planeside/domain/tripRules';
import { buildUnsetWeather, TEST_STATIONS } from './fixtures';

const EMPTY_PROFILE = {
  emailVerified: false,
  fullName: '',
  phone: '',
  company: null,
  preferenceNotes: null,
  aircraft: [],
  loyaltyPrograms: [],
  version: 1,
};

function requireFound(value) {
  if (!value) throw new ApiError('not_found', 'Not found.');
  return value;
}

export function createMemoryServer({
  stations = TEST_STATIONS,
  diagramImages = new Map(),
  weatherByStationId = {},
} = {}) {
  const accounts = [];
  const accountByToken = new Map();
  const trips = new Map();
  const liveListeners = new Set();

  const findStation = (stationId) => stations.find((station) => station.id === stationId);
  const findAccount = (email) => accounts.find((account) => account.profile.email === email);

  function storeTrip(trip) {
    trips.set(trip.id, trip);
    return trip;
  }

  function grantSession(account) {
    const token = randomUUID();
    accountByToken.set(token, account);
    return { token, user: userSchema.parse(account.profile) };
  }

  function issueCode(account, purpose) {
    account.codes[purpose] = String(randomInt(100_000, 1_000_000));
  }

  function redeemCode(account, purpose, code) {
    if (account?.codes[purpose] !== code)
      throw createValidationError({ code: 'This code is wrong or no longer valid.' });
    delete account.codes[purpose];
    account.profile = { ...account.profile, emailVerified: true };
  }

  function endSessions(account) {
    for (const [token, owner] of accountByToken) if (owner === account) accountByToken.delete(token);
  }

  function getOwnTrip({ profile }, tripId) {
    const trip = trips.get(tripId);
    return requireFound(trip?.userId === profile.id && trip);
  }

  const publicRoutes = {
    signUp(credentials) {
      const { email, password } = parseInput(signUpSchema, credentials);
      if (findAccount(email)) throw new ApiError('email_taken', 'This address already has an account.');
      const profile = { ...EMPTY_PROFILE, id: randomUUID(), email, createdAt: new Date().toISOString() };
      accounts.push({ profile, password, favorites: new Map(), inbox: [], codes: {} });
      issueCode(accounts.at(-1), 'verify');
      return grantSession(accounts.at(-1));
    },
    signIn(credentials) {
      const { email, password } = parseInput(signInSchema, credentials);
      const account = findAccount(email);
      if (account?.password !== password)
        throw new ApiError('invalid_credentials', 'Wrong e-mail address or password.');
      return grantSession(account);
    },
    requestCode(request) {
      const { email, purpose } = parseInput(codeRequestSchema, request);
      if (findAccount(email)) issueCode(findAccount(email), purpose);
    },
    resetPassword(reset) {
      const { email, code, password } = parseInput(passwordResetSchema, reset);
      const account = findAccount(email);
      redeemCode(account, 'reset', code);
      account.password = password;
      endSessions(account);
      return grantSession(account);
    },
  };

  /** Each takes the session's account first. */
  const sessionRoutes = {
    verifyEmail(account, code) {
      redeemCode(account, 'verify', code);
      return account.profile;
    },
    deleteAccount(account) {
      endSessions(account);
      accounts.splice(accounts.indexOf(account), 1);
    },
    fetchProfile: (account) => account.profile,
    saveProfile(account, update) {
      account.profile = applyProfileUpdate(
        account.profile,
        parseInput(profileUpdateSchema, update),
        randomUUID,
      );
      return account.profile;
    },

    fetchNetwork: (_account, etag) => (etag === 'static' ? null : { etag: 'static', stations }),
    fetchStation: (_account, stationId) => requireFound(findStation(stationId)),
    fetchGuide(_account, stationId) {
      requireFound(findStation(stationId));
      return { items: null, status: 'unset', asOf: null, credit: null, cacheMinutes: 0 };
    },
    fetchDiagramImage: (_account, sha256) => requireFound(diagramImages.get(sha256)),
    fetchWeather: (_account, stationId) =>
      weatherByStationId[stationId] ?? buildUnsetWeather(requireFound(findStation(stationId)).icao),
    listFavorites: (account) => [...account.favorites.values()],
    addFavorite(account, stationId) {
      requireFound(findStation(stationId));
      account.favorites.set(stationId, { stationId, createdAt: new Date().toISOString() });
    },
    removeFavorite(account, stationId) {
      account.favorites.delete(stationId);
    },

    submitTrip({ profile }, body) {
      const storedTrip = trips.get(body.id);
      if (storedTrip?.userId === profile.id) return storedTrip;
      if (storedTrip) throw new ApiError('id_taken', 'This id is already in use.');
      const submission = { id: randomUUID(), ...parseInput(submissionSchema, body) };
      if (!findStation(submission.stationId))
        throw createValidationError({ stationId: 'This station does not take requests.' });
      return storeTrip(createTrip(submission, profile, new Date()));
    },
    listTrips({ profile }, { scope }) {
      const items = [...trips.values()]
        .filter(
          (trip) => trip.userId === profile.id && isTripUpcoming(trip, Date.now()) === (scope === 'upcoming'),
        )
        .sort((left, right) => left.etaUtc.localeCompare(right.etaUtc));
      return { items: scope === 'upcoming' ? items : items.reverse() };
    },
    fetchTrip: getOwnTrip,
    amendTrip(account, tripId, body) {
      const { changeId, version, ...changes } = parseInput(amendmentSchema, body);
      const command = {
        id: changeId,
        action: 'amended',
        version,
        changes,
        loyaltyPrograms: account.profile.loyaltyPrograms,
      };
      return storeTrip(applyCommand(getOwnTrip(account, tripId), command, new Date()));
    },
    cancelTrip: (account, tripId) =>
      storeTrip(
        applyCommand(getOwnTrip(account, tripId), { id: randomUUID(), action: 'cancelled' }, new Date()),
      ),

    listNotifications: ({ inbox }) => ({
      items: inbox,
      unreadCount: inbox.filter((message) => !message.read).length,
    }),
    markNotificationsRead({ inbox }, ids) {
      for (const message of inbox) message.read ||= !ids || ids.includes(message.id);
    },
  };

  function addInboxMessage(trip, text) {
    const account = accounts.find(({ profile }) => profile.id === trip.userId);
    const notification = {
      id: randomUUID(),
      userId: trip.userId,
      preArrivalId: trip.id,
      ...text,
      receivedAt: trip.updatedAt,
      read: false,
    };
    account.inbox.unshift(notification);
    if (findStation(trip.stationId).isUS)
      liveListeners.forEach((listener) => listener(account, { ...notification }));
  }

  return {
    trips,
    routeNames: [...Object.keys(publicRoutes), ...Object.keys(sessionRoutes), 'signOut'],

    /** Runs the route behind the `PlanesideApi` method called `routeName`. */
    handleRequest(token, routeName, args) {
      if (routeName in publicRoutes) return publicRoutes[routeName](...args);
      const account = accountByToken.get(token);
      if (!account) throw new ApiError('unauthorized', 'Sign in to continue.');
      if (routeName !== 'signOut') return sessionRoutes[routeName](account, ...args);
      accountByToken.delete(token);
    },

    getMailedCode: (email, purpose) => findAccount(email).codes[purpose],
    endAllSessions: () => accountByToken.clear(),

    subscribeToMessages(token, handler) {
      const listener = (account, notification) =>
        accountByToken.get(token) === account && handler(notification);
      liveListeners.add(listener);
      return () => liveListeners.delete(listener);
    },

    backOffice: {
      answerTrip(tripId, { status, ...answer }) {
        const trip = storeTrip(
          applyCommand(trips.get(tripId), { id: randomUUID(), action: status, ...answer }, new Date()),
        );
        addInboxMessage(trip, describeStationAnswer(trip, findStation(trip.stationId), trip.timeline.at(-1)));
      },
      reportFlightEvent(tripId, input) {
        const station = findStation(trips.get(tripId).stationId);
        if (!station.isUS) return;
        const event = { id: randomUUID(), time: new Date().toISOString(), note: null, ...input };
        const trip = storeTrip(addFlightEvent(trips.get(tripId), event, new Date()));
        addInboxMessage(trip, describeFlightEvent(trip, station, event));
      },
    },
  };
}
