import { t } from '@lingui/core/macro';
import type { Place } from '@/domain/prayer/place';
import { showNotice } from '@/services/notices';
import { placeName } from '@/services/prayer/names';
import { setPlace } from '@/services/prayer/place';

/** Says how it went. False if nothing changed. */
export function savePlace(place: Place): boolean {
  try {
    setPlace(place);
  } catch {
    showNotice({
      message: t`The location could not be saved. Try another time zone, or free some space.`,
      isFailure: true,
    });
    return false;
  }
  const name = placeName(place);
  showNotice({ message: t`Location set to ${name}.` });
  return true;
}
