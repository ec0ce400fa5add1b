import { boolean, number, object, type ObjectSchema, string } from 'yup';

export type TemperatureUnit = 'C' | 'F';
export type Environment = 'outside' | 'indoors';

export const ROOM_TEMP_MIN_C = 10;
export const ROOM_TEMP_MAX_C = 35;

/** The settings that a backup carries to another phone. */
export interface Preferences {
  unit: TemperatureUnit;
  environment: Environment;
  roomTempC: number;
  hasAirConditioning: boolean;
  alertOn: boolean;
  /** HH:mm in the device's time zone. */
  alertTime: string;
}

export interface Settings extends Preferences {
  locationMode: 'device' | 'manual';
  manualCity?: string;
  manualCountry?: string;
  manualLat?: number;
  manualLon?: number;
  isPro: boolean;
  onboardingDone: boolean;
}

export const preferencesSchema: ObjectSchema<Preferences> = object({
  unit: string()
    .oneOf(['C', 'F'] as const)
    .required(),
  environment: string()
    .oneOf(['outside', 'indoors'] as const)
    .required(),
  roomTempC: number().min(ROOM_TEMP_MIN_C).max(ROOM_TEMP_MAX_C).required(),
  hasAirConditioning: boolean().required(),
  alertOn: boolean().required(),
  alertTime: string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
    .required(),
});

export const settingsSchema: ObjectSchema<Settings> = preferencesSchema.shape({
  locationMode: string()
    .oneOf(['device', 'manual'] as const)
    .required(),
  manualCity: string(),
  manualCountry: string(),
  manualLat: number().min(-90).max(90),
  manualLon: number().min(-180).max(180),
  isPro: boolean().required(),
  onboardingDone: boolean().required(),
});

export function createDefaultSettings(unit: TemperatureUnit): Settings {
  return {
    unit,
    environment: 'outside',
    roomTempC: 21,
    hasAirConditioning: false,
    alertOn: false,
    alertTime: '07:30',
    locationMode: 'device',
    isPro: false,
    onboardingDone: false,
  };
}
