import type { TemperatureUnit } from './domain/settings';
import type { City, Coordinates, CurrentWeather, DailyForecast } from './domain/weather';

export type Unsubscribe = () => void;

/** Each method rejects on a timeout, an error status or an invalid response. */
export interface WeatherSource {
  current(lat: number, lon: number): Promise<CurrentWeather>;
  daily(lat: number, lon: number): Promise<DailyForecast[]>;
  searchCity(name: string): Promise<City[]>;
}

export type PurchaseOutcome = 'success' | 'cancelled' | 'failed';
export type Entitlement = 'entitled' | 'notEntitled';

export interface Billing {
  /** Resolves to the store's localized price. Rejects when the store is unavailable. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** Reads the entitlement without prompting. Rejects when there is no definite result. */
  restore(): Promise<Entitlement>;
}

/** `blocked` is a denial that only the system settings can reverse. */
export type LocationAccess = 'granted' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Resolves to `undefined` when the device has neither a current nor a last known position. */
  getPosition(): Promise<Coordinates | undefined>;
}

export interface NetworkMonitor {
  /** Can be true while the device is online. Never rejects. */
  isOffline(): Promise<boolean>;
}

export interface ScheduledAlert {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
}

export interface AlertScheduler {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Makes `alerts` the only pending notifications. Calls take effect in order. */
  replaceAlerts(alerts: Iterable<ScheduledAlert>): Promise<void>;
  subscribeToAlertTaps(listener: () => void): Unsubscribe;
  /** Present only on systems where exact delivery is a separate permission. */
  openExactAlarmSettings?: () => Promise<void>;
}

export interface KeyValueStorage {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json' | 'text/plain';
  text: string;
}

export interface FileTransfer {
  /** Resolves to `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Resolves when the share sheet closes. The system does not report whether the user saved. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's own copies of picked and shared files. */
  deleteCachedFiles(): Promise<void>;
}

export interface Clock {
  getTimeMs(): number;
  /** Calls `listener` at the start of each minute. */
  subscribeToMinutes(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
  temperatureUnit: TemperatureUnit;
  isMonthFirst: boolean;
  has24HourClock: boolean;
}

export interface Device {
  getLocale(): DeviceLocale;
  subscribeToForeground(listener: () => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playConfirmationHaptic(): void;
  hideSplashScreen(): void;
}

export interface Services {
  weatherSource: WeatherSource;
  billing: Billing;
  locationSource: LocationSource;
  networkMonitor: NetworkMonitor;
  alertScheduler: AlertScheduler;
  storage: KeyValueStorage;
  fileTransfer: FileTransfer;
  clock: Clock;
  device: Device;
  generateId(): string;
  /** Writes a handled error to the device's own log. */
  logError(message: string, error: unknown): void;
}
