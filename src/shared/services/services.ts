import { createContext, use, type ComponentType } from 'react';

import type { Billing } from './billing';
import type { FileExchange, PhotoStorage } from './files';
import type { Notifications } from './notifications';
import type { TokenStorage } from './tokenStorage';
import type { SqlConnection } from '../database/sqlConnection';
import type { ThemePreference } from '../styles/theme';

export interface NetworkStatus {
  isOnline(): boolean;
  /** Returns the unsubscribe function. */
  addListener(onChange: () => void): () => void;
}

/** A picker that opens on mount and calls exactly one of its callbacks. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  openSqlConnection(): Promise<SqlConnection>;
  photos: PhotoStorage;
  files: FileExchange;
  tokenStorage: TokenStorage;
  notifications: Notifications;
  billing: Billing;
  network: NetworkStatus;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Applies the theme to system-drawn views such as the keyboard and pickers. */
  setSystemTheme(preference: ThemePreference): void;
  api: { baseUrl: string; fetch: typeof fetch };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
