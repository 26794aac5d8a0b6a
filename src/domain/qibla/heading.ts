import { RADIANS } from '../prayer/place';

/** In the device's own axes: x to its right, y to its top, z out of the screen. */
export type Vector = Readonly<{ x: number; y: number; z: number }>;

export type CompassReading = Readonly<{
  /** Where the top of the screen's picture points, clockwise from magnetic north. */
  magneticHeading: number;
  /** Degrees from lying flat, face up. */
  tilt: number;
  fieldMicrotesla?: number;
  /** The system's own bound on its error. Negative when it has none. */
  errorDegrees?: number;
  /** The picture is turned, but the system does not say which way. */
  isTurnUnknown?: boolean;
}>;

export const normalised = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The shorter turn between two directions. Positive is clockwise. */
export const turnBetween = (from: number, to: number): number => normalised(to - from + 180) - 180;

export const magnitude = ({ x, y, z }: Vector): number => Math.hypot(x, y, z);

function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Moves part of the way to a new sample, which quiets a sensor's noise. */
export function eased(from: Vector | undefined, to: Vector, share: number): Vector {
  const along = (axis: keyof Vector): number => (from ? from[axis] + (to[axis] - from[axis]) * share : to[axis]);
  return { x: along('x'), y: along('y'), z: along('z') };
}

/** Compensated for tilt. `screenAngle` is how far the device is turned anticlockwise from upright. */
export function readingFrom(up: Vector, field: Vector, screenAngle: number): CompassReading {
  const east = cross(field, up);
  const north = cross(up, east);
  const ahead = ({ x, y }: Vector): number => x * Math.sin(screenAngle * RADIANS) + y * Math.cos(screenAngle * RADIANS);
  return {
    magneticHeading: normalised(Math.atan2(ahead(east) * magnitude(up), ahead(north)) / RADIANS),
    tilt: Math.atan2(Math.hypot(up.x, up.y), up.z) / RADIANS,
  };
}

/** From a browser's orientation angles, which turn about z, then x, then y. */
export function readingFromAngles(alpha: number, beta: number, gamma: number, screenAngle: number): CompassReading {
  const { sin, cos } = Math;
  const [a, b, g] = [alpha * RADIANS, beta * RADIANS, gamma * RADIANS];
  const up = { x: -cos(b) * sin(g), y: sin(b), z: cos(b) * cos(g) };
  const north = {
    x: cos(g) * sin(a) + cos(a) * sin(b) * sin(g),
    y: cos(a) * cos(b),
    z: sin(a) * sin(g) - cos(a) * cos(g) * sin(b),
  };
  return readingFrom(up, north, screenAngle);
}
