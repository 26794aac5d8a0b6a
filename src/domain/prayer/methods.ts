import type { TimeName } from './prayers';

export type Method = Readonly<{
  /** Degrees of the sun below the horizon. */
  fajrAngle: number;
  ishaAngle?: number;
  maghribAngle?: number;
  /** Isha as minutes after sunset, in place of an angle. */
  ishaMinutes?: number;
  /** Minutes that the authority adds for safety. */
  margins?: Readonly<Partial<Record<TimeName, number>>>;
  /** Otherwise prayers are rounded up and sunrise down. Maghrib is always rounded up. */
  roundsToNearest?: boolean;
}>;

/** With rounding up, this puts Dhuhr 30 to 90 seconds past the zenith. */
const PAST_ZENITH = { dhuhr: 0.5 };

/** The parameters are those of adhan's presets, but for JAKIM, Kemenag and Qatar's minute at Maghrib. */
export const METHODS = {
  MWL: { fajrAngle: 18, ishaAngle: 17, margins: PAST_ZENITH },
  ISNA: { fajrAngle: 15, ishaAngle: 15, margins: PAST_ZENITH },
  Egypt: { fajrAngle: 19.5, ishaAngle: 17.5, margins: PAST_ZENITH },
  Makkah: { fajrAngle: 18.5, ishaMinutes: 90 },
  Karachi: { fajrAngle: 18, ishaAngle: 18, margins: PAST_ZENITH },
  Moonsighting: { fajrAngle: 18, ishaAngle: 18, margins: { dhuhr: 5, maghrib: 3 }, roundsToNearest: true },
  Turkey: {
    fajrAngle: 18,
    ishaAngle: 17,
    margins: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
    roundsToNearest: true,
  },
  Singapore: { fajrAngle: 20, ishaAngle: 18, margins: { sunrise: 1, dhuhr: 1 } },
  JAKIM: {
    fajrAngle: 18,
    ishaAngle: 18,
    margins: { fajr: 2, sunrise: -1, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 },
    roundsToNearest: true,
  },
  Kemenag: { fajrAngle: 20, ishaAngle: 18, margins: { fajr: 2, sunrise: -3, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 } },
  Dubai: {
    fajrAngle: 18.2,
    ishaAngle: 18.2,
    margins: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 },
    roundsToNearest: true,
  },
  Qatar: { fajrAngle: 18, ishaMinutes: 90, margins: { maghrib: 1, isha: 1 }, roundsToNearest: true },
  Kuwait: { fajrAngle: 18, ishaAngle: 17.5, roundsToNearest: true },
  Tehran: { fajrAngle: 17.7, ishaAngle: 14, maghribAngle: 4.5 },
  Custom: { fajrAngle: 18, ishaAngle: 17, margins: PAST_ZENITH },
} satisfies Record<string, Method>;

export type MethodName = keyof typeof METHODS;
export const METHOD_NAMES = Object.keys(METHODS) as MethodName[];

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

const HANAFI_COUNTRIES = ['PK', 'IN', 'BD', 'AF'];
const COUNTRIES: Partial<Record<MethodName, readonly string[]>> = {
  Makkah: ['SA'],
  Egypt: ['EG'],
  Karachi: HANAFI_COUNTRIES,
  ISNA: ['US', 'CA'],
  Moonsighting: ['GB'],
  Turkey: ['TR'],
  JAKIM: ['MY'],
  Singapore: ['SG'],
  Kemenag: ['ID'],
  Dubai: ['AE'],
  Qatar: ['QA'],
  Kuwait: ['KW'],
  Tehran: ['IR'],
};

export function usualIn(country: string): Readonly<{ method: MethodName; asr: AsrSchool }> {
  return {
    method: METHOD_NAMES.find((name) => COUNTRIES[name]?.includes(country)) ?? 'MWL',
    asr: HANAFI_COUNTRIES.includes(country) ? 'hanafi' : 'standard',
  };
}
