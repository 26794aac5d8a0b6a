export const keepAwake = jest.fn(() => jest.fn());
