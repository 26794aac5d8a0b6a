export const matchSystemChrome = jest.fn();
