export const clipboard = { copy: jest.fn(async () => true) };
