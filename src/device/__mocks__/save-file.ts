export const saveFile = jest.fn(async () => {});
