import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { AppState, Dimensions, Platform, type NativeEventSubscription } from 'react-native';
import { eased, magnitude, readingFrom, type CompassReading, type Vector } from '@/domain/qibla/heading';

const INTERVAL_MS = 50;
const SMOOTHING = 0.25;
/** The share of gravity along an edge at which iOS turns the picture. */
const UPRIGHT = 0.6;

/** iOS reports no rotation while the device lies flat, so it follows from the edge that was last on top. */
function iosScreenAngle(): (up: Vector) => number | undefined {
  // Only an iPad turns its picture upside down.
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  let portrait = isPad ? undefined : 0;
  let landscape: number | undefined;
  return ({ x, y }) => {
    if (Math.abs(x) > UPRIGHT) landscape = x > 0 ? 90 : 270;
    if (Math.abs(y) > UPRIGHT && isPad) portrait = y > 0 ? 0 : 180;
    const { width, height } = Dimensions.get('screen');
    return width > height ? landscape : portrait;
  };
}

let returns: NativeEventSubscription | undefined;

/**
 * Once used, Android's DeviceMotion starts five sensors at full speed on every return to the app, listeners or not.
 * Only the removal of a last listener stops them again.
 */
function stopStrayMotion(): void {
  const passing = DeviceMotion.addListener(() => passing.remove());
}

function watchAndroidScreenAngle(report: (angle: number) => void): Readonly<{ remove: () => void }> {
  returns ??= AppState.addEventListener('change', (state) => state === 'active' && stopStrayMotion());
  DeviceMotion.setUpdateInterval(10 * INTERVAL_MS);
  return DeviceMotion.addListener(({ orientation }) => report(orientation));
}

/** Reads the sensors themselves: expo-location gives no heading without the location permission. */
export const compass = {
  /** Whether `allow` must be called from a tap before readings come. */
  needsTap: (): boolean => false,
  allow: async (): Promise<void> => {},

  /** On a device without a compass, nothing is ever reported. */
  watch(report: (reading: CompassReading) => void): () => void {
    const isIos = Platform.OS === 'ios';
    const angleOnIos = iosScreenAngle();
    let up: Vector | undefined;
    let field: Vector | undefined;
    let screenAngle: number | undefined = 0;

    Accelerometer.setUpdateInterval(INTERVAL_MS);
    Magnetometer.setUpdateInterval(INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        // iOS gives gravity; Android gives the push against it.
        up = eased(up, isIos ? { x: -x, y: -y, z: -z } : { x, y, z }, SMOOTHING);
        if (isIos) screenAngle = angleOnIos(up);
      }),
      Magnetometer.addListener((sample) => {
        field = eased(field, sample, SMOOTHING);
        if (!up) return;
        const reading = readingFrom(up, field, screenAngle ?? 0);
        report({ ...reading, fieldMicrotesla: magnitude(field), isTurnUnknown: screenAngle === undefined });
      }),
      ...(isIos ? [] : [watchAndroidScreenAngle((angle) => (screenAngle = angle))]),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
