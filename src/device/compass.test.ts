import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { AppState, Dimensions, Platform } from 'react-native';
import { compass } from './compass';

jest.unmock('./compass');
// As in expo-modules-core, a sensor starts with its first listener and stops with the removal of its last.
jest.mock('expo-sensors', () => {
  class Sensor {
    listeners = new Set();
    isRunning = false;
    setUpdateInterval() {}
    addListener(listener) {
      this.listeners.add(listener);
      this.isRunning = true;
      return { remove: () => this.listeners.delete(listener) && (this.isRunning = this.listeners.size > 0) };
    }
    emit(sample) {
      for (const listener of [...this.listeners]) listener(sample);
    }
  }
  return { Accelerometer: new Sensor(), Magnetometer: new Sensor(), DeviceMotion: new Sensor() };
});

const isIos = Platform.OS === 'ios';
const FACE_UP = { x: 0, y: 0, z: isIos ? -1 : 1 };
const NORTH_TO_THE_LEFT = { x: -30, y: 0, z: -40 };
const appStateListeners = [];
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.push(listener);
  return { remove: () => {} };
});

const report = jest.fn();
let stop;

function hold(acceleration) {
  for (let sample = 0; sample < 100; sample++) Accelerometer.emit(acceleration);
}

function readLyingFlat() {
  hold(FACE_UP);
  Magnetometer.emit(NORTH_TO_THE_LEFT);
  return report.mock.lastCall[0];
}

function watch(screen = { width: 390, height: 844 }) {
  jest.spyOn(Dimensions, 'get').mockReturnValue(screen);
  stop = compass.watch(report);
}

afterEach(() => stop());

test('a phone lying face up, with north to its left, is flat and points east', () => {
  watch();
  expect(readLyingFlat()).toEqual({ magneticHeading: 90, tilt: 0, fieldMicrotesla: 50, isTurnUnknown: false });
});

test('with its right edge as the top of the picture, the same phone points south', () => {
  watch({ width: 844, height: 390 });
  if (isIos) hold({ x: -1, y: 0, z: 0 });
  else DeviceMotion.emit({ orientation: 90 });
  expect(readLyingFlat().magneticHeading).toBeCloseTo(180);
});

if (isIos) {
  test('an iPad that has only lain flat may be upside down, which raising it shows', () => {
    const isPad = jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
    watch();
    expect(readLyingFlat().isTurnUnknown).toBe(true);
    hold({ x: 0, y: 1, z: 0 });
    expect(readLyingFlat()).toMatchObject({ magneticHeading: expect.closeTo(270), isTurnUnknown: false });
    isPad.mockRestore();
  });
} else {
  // DeviceMotionModule.kt never resets `isObserving`, so `OnActivityEntersForeground` starts its sensors again.
  test.each([
    { compassIs: 'open', runs: true },
    { compassIs: 'closed', runs: false },
  ])('after a return to the app with the compass $compassIs, the motion sensors run: $runs', ({ runs }) => {
    watch();
    if (!runs) stop();
    DeviceMotion.isRunning = true;
    for (const listener of appStateListeners) listener('active');
    DeviceMotion.emit({ orientation: 0 });
    expect(DeviceMotion.isRunning).toBe(runs);
  });
}
