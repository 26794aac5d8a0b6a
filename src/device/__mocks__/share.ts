export const share = { isAvailable: true, text: jest.fn(async () => {}) };
