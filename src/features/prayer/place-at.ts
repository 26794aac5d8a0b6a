import zoneAt from '@photostructure/tz-lookup';
import { deviceZone } from '@/device/device-zone';
import { describePoint, zoneNear } from '@/domain/prayer/cities';
import type { Place, Point } from '@/domain/prayer/place';
import { usableZone } from '@/domain/prayer/time-zone';
import { cityList } from '@/services/prayer/cities';

/** Completes typed coordinates with a name, a country and the likeliest zone. */
export async function placeAt(point: Point, label: string): Promise<Place> {
  const list = await cityList.load('cities');
  const { name, country } = describePoint(list, point);
  const timeZone = usableZone(zoneNear(list, point) ?? zoneAt(point.latitude, point.longitude)) ?? deviceZone();
  return { ...point, name: label || name, country, timeZone };
}
