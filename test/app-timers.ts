// The app's timers move only when a test lets them, so a busy machine runs the same steps as an idle one.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] }));

/** For an app that has been killed. */
export function dropTimers() {
  // Clearing them also turns the clock back.
  const now = jest.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}
