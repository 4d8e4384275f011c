import type { ComponentType } from 'react';
import type { Files } from './Files';
import type { Notifications } from './Notifications';
import type { Photos } from './Photos';
import type { Printer } from './Printer';
import type { Scanner } from './Scanner';
import type { Security } from './Security';

export type SqlValue = string | number | Uint8Array | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDriver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Question {
  /** Names nobody and gives no amount, like the message. */
  title: string;
  /** A title that does, for when the app lock is off. */
  privateTitle?: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
}

export type AppState = 'active' | 'inactive' | 'background' | 'unknown' | 'extension';

export type Digits = 'arabic' | 'latin';

/** Everything that the app needs from the phone it runs on. */
export interface Device {
  name: string;
  serverUrl: string;
  digits: Digits;
  fetch: typeof fetch;
  now(): Date;
  openDatabase(): Promise<SqlDriver>;
  secureStorage: SecureStorage;
  /** Answers with a function that stops listening. */
  onNetworkChange(listener: () => void): () => void;
  onAppStateChange(listener: (state: AppState) => void): () => void;
  notifications: Notifications;
  security: Security;
  confirm(question: Question): Promise<boolean>;
  signalSuccess(): void;
  copyText(text: string): Promise<void>;
  files: Files;
  photos: Photos;
  printer: Printer;
  scanner: Scanner;
  /** Hands a link to another app, such as the dialler or WhatsApp. */
  openUrl(url: string): Promise<void>;
  /** Makes native parts, such as dialogs and the keyboard, follow the app's theme. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  /** Called once there is something to show. */
  hideSplash(): void;
  DatePicker: ComponentType<DatePickerProps>;
}
