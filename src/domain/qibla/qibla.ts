import { Coordinates, Qibla } from 'adhan';
import { model } from 'geomagnetism';
import { distanceKm, type Point } from '../prayer/place';
import { normalised, turnBetween, type CompassReading } from './heading';

const KAABA: Point = { latitude: 21.4225, longitude: 39.8262 };
const ANTIPODE: Point = { latitude: -KAABA.latitude, longitude: KAABA.longitude - 180 };
/** Closer than this, the error of a position outweighs the direction. */
const AT_KAABA_KM = 0.2;
/** Within this, the sphere's bearing swings with every step and all ways are about equally long. */
const AT_ANTIPODE_KM = 30;

export type QiblaDirection = Readonly<{ bearing: number; distanceKm: number; noDirection?: 'kaaba' | 'antipode' }>;

export function qiblaFrom(point: Point): QiblaDirection {
  const direction = {
    bearing: Qibla(new Coordinates(point.latitude, point.longitude)),
    distanceKm: distanceKm(point, KAABA),
  };
  if (direction.distanceKm < AT_KAABA_KM) return { ...direction, noDirection: 'kaaba' };
  return distanceKm(point, ANTIPODE) < AT_ANTIPODE_KM ? { ...direction, noDirection: 'antipode' } : direction;
}

export type EarthField = Readonly<{ declination: number; microtesla: number }>;

/** By the World Magnetic Model. Past the model's five years its trend is carried on. */
export function earthField({ latitude, longitude }: Point, instant: number, altitudeKm = 0): EarthField {
  const { decl, f } = model(new Date(instant), { allowOutOfBoundsModel: true }).point([
    latitude,
    longitude,
    altitudeKm,
  ]);
  return { declination: decl, microtesla: f / 1000 };
}

const ALIGNED_DEGREES = 3;
const MAX_TILT_DEGREES = 35;
const MAX_ERROR_DEGREES = 25;
/** A field this far from the Earth's own strength is bent by iron, or badly calibrated. */
const MAX_FIELD_ERROR = 0.3;

export type Guidance = Readonly<{
  /** From true north. */
  heading: number;
  /** Positive is to the right. */
  turn: number;
  state: 'aligned' | 'turning' | 'tilted' | 'disturbed' | 'turn-unknown';
}>;

/** A reading that cannot be trusted is never called aligned. */
export function guidance(reading: CompassReading, bearing: number, field: EarthField): Guidance {
  const { fieldMicrotesla = field.microtesla, errorDegrees = 0 } = reading;
  const heading = normalised(reading.magneticHeading + field.declination);
  const turn = turnBetween(heading, bearing);
  const isBent = Math.abs(fieldMicrotesla / field.microtesla - 1) > MAX_FIELD_ERROR;
  if (reading.isTurnUnknown) return { heading, turn, state: 'turn-unknown' };
  if (reading.tilt > MAX_TILT_DEGREES) return { heading, turn, state: 'tilted' };
  if (isBent || errorDegrees < 0 || errorDegrees > MAX_ERROR_DEGREES) return { heading, turn, state: 'disturbed' };
  return { heading, turn, state: Math.abs(turn) <= ALIGNED_DEGREES ? 'aligned' : 'turning' };
}
