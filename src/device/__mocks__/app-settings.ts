export const appSettings = { canOpen: true, open: jest.fn() };
