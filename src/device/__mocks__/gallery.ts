export const gallery = { save: jest.fn(async () => 'saved') };
