import { Body, Equator, Horizon, Observer, SearchRiseSet } from 'astronomy-engine';
import { DAY_MS } from './day';
import type { Point } from './place';

/** A little over half a day: near a pole the sun's lowest point drifts from solar midnight. */
const SEARCH_DAYS = 0.52;

const observerAt = ({ latitude, longitude }: Point): Observer => new Observer(latitude, longitude, 0);

/** The sunrise before a solar noon and the sunset after it, where there is one. */
export function riseAndSet(point: Point, noon: number): Readonly<{ sunrise?: number; sunset?: number }> {
  const search = (direction: number, from: number): number | undefined =>
    SearchRiseSet(Body.Sun, observerAt(point), direction, new Date(from), SEARCH_DAYS)?.date.getTime();
  return { sunrise: search(1, noon - SEARCH_DAYS * DAY_MS), sunset: search(-1, noon) };
}

/** In degrees: clockwise from true north, and above the horizon. */
export function sunPosition(point: Point, instant: number): Readonly<{ azimuth: number; altitude: number }> {
  const [date, observer] = [new Date(instant), observerAt(point)];
  const { ra, dec } = Equator(Body.Sun, date, observer, true, true);
  return Horizon(date, observer, ra, dec, 'normal');
}
