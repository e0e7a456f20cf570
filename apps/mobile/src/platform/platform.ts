/** Everything the app needs from the device. An entry point hands in an implementation. */
import type { PlanesideApi } from '@planeside/domain/api';
import type { NotificationChannel } from '@planeside/domain/notification';
import type { ComponentType } from 'react';
import type { Biometrics } from './biometrics';
import type { FileStorage } from './fileStorage';
import type { LocationProvider } from './location';
import type { MapViewComponent } from './mapView';

export type Unsubscribe = () => void;

export interface ApiOptions {
  /** Fixed for the client's lifetime, so one user's request can never carry another user's token. */
  token?: string;
  /** Called for every answer from the API, with the server's clock in epoch milliseconds. */
  onReachable: (serverTimeMs: number) => void;
  onUnreachable: () => void;
  /** Called when the API itself rejects `token`. */
  onUnauthorized?: () => void;
}

type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  tripId: string | null;
}

export interface Reminder extends LocalNotification {
  /** Epoch milliseconds. */
  showAt: number;
}

export interface NotificationDisplay {
  requestPermission(): Promise<void>;
  /** Does nothing without permission. */
  show(notification: LocalNotification): Promise<void>;
  /** Replaces every scheduled reminder. */
  setReminders(reminders: Reminder[]): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports a tap made while no handler was registered, such as the one that launched the app. */
  onTap(handler: (notification: Pick<LocalNotification, 'id' | 'tripId'>) => void): Unsubscribe;
}

/** Dates are UTC days in the form `2027-01-09`. */
export interface DatePickerProps {
  date: string;
  minDate: string;
  maxDate: string;
  onPick: (date: string) => void;
  onDismiss: () => void;
  colorScheme: 'light' | 'dark';
}

export interface DatePicker {
  /** A `dialog` opens its own window when mounted; an `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DatePickerProps>;
}

export interface CrashReporter {
  /** `operation` is a fixed label for what failed, never user data. */
  recordError(error: unknown, operation: string): void;
}

export interface Platform {
  createApi(options: ApiOptions): PlanesideApi;
  channel: NotificationChannel;
  /** The system's view of the connection. It is a hint: requests are attempted regardless. */
  onConnectivityChange(handler: (isOnline: boolean) => void): Unsubscribe;

  openDatabase(): Promise<SqlDatabase>;
  preferenceStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  fileStorage: FileStorage;

  notifications: NotificationDisplay;
  datePicker: DatePicker;
  location: LocationProvider;
  /** `null` in a build that cannot show a map. */
  MapView: MapViewComponent | null;
  crashReporter: CrashReporter;
  biometrics: Biometrics;

  /** Rejects, or resolves to `false`, when no app took the link. */
  openUrl(url: string): Promise<boolean>;
  copyText(text: string): Promise<unknown>;
  shareText(text: string): Promise<unknown>;
  playHaptic(result: 'success' | 'warning' | 'error'): Promise<void>;
  generateId(): string;
}
