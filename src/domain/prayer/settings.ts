import * as v from 'valibot';
import { ASR_SCHOOLS, METHOD_NAMES, usualIn, type AsrSchool, type MethodName } from './methods';
import { PRAYERS } from './prayers';

export const HIGH_LATITUDE_RULES = ['angle', 'seventh', 'middleNight'] as const;
export const MAX_OFFSET_MINUTES = 30;
export const MAX_HIJRI_ADJUSTMENT = 2;
export const CUSTOM_ANGLES = { min: 10, max: 21 } as const;

const upTo = (limit: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(-limit), v.maxValue(limit));
const angle = v.pipe(v.number(), v.minValue(CUSTOM_ANGLES.min), v.maxValue(CUSTOM_ANGLES.max));

export const prayerSettingsSchema = v.object({
  /** `null` follows the place's country. */
  method: v.nullable(v.picklist(METHOD_NAMES)),
  asr: v.nullable(v.picklist(ASR_SCHOOLS)),
  customAngles: v.object({ fajrAngle: angle, ishaAngle: angle }),
  highLatitude: v.picklist(HIGH_LATITUDE_RULES),
  offsets: v.record(v.picklist(PRAYERS), upTo(MAX_OFFSET_MINUTES)),
  /** Umm al-Qura delays Isha by half an hour in Ramadan, which not every mosque follows. */
  ramadanIsha: v.boolean(),
  hijriAdjustment: upTo(MAX_HIJRI_ADJUSTMENT),
});

export type PrayerSettings = Readonly<v.InferOutput<typeof prayerSettingsSchema>>;

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  method: null,
  asr: null,
  customAngles: { fajrAngle: 18, ishaAngle: 17 },
  highLatitude: 'angle',
  offsets: {},
  ramadanIsha: true,
  hijriAdjustment: 0,
};

export function inEffect(settings: PrayerSettings, country: string): Readonly<{ method: MethodName; asr: AsrSchool }> {
  const usual = usualIn(country);
  return { method: settings.method ?? usual.method, asr: settings.asr ?? usual.asr };
}
