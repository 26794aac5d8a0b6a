export const haptics = { vibrate: jest.fn(), tick: jest.fn() };
