import type { Language } from '@/domain/schemas/primitives';
import type { Device } from './device/device';
import type { FirebaseClient } from './firebase';

export interface AppSettings {
  accountAppUrl: string;
  accountWebsiteUrl: string;
  sentryDsn?: string;
  /** A line about the source of prices, shown on every screen that has them. */
  priceNotice?: Record<Language, string>;
}

/** What an entry point hands to start(). */
export interface AppServices {
  firebase: FirebaseClient;
  device: Device;
  settings: AppSettings;
}

let providedServices: AppServices | undefined;

export function provideServices(services: AppServices): void {
  providedServices = services;
}

export function getServices(): AppServices {
  if (!providedServices) throw new Error('getServices() was called before provideServices()');
  return providedServices;
}
