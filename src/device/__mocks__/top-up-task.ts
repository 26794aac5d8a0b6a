export const topUpTask = { define: jest.fn(), setWanted: jest.fn(async () => {}) };
