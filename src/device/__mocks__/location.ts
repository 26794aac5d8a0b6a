export const fakeLocation = { permission: 'denied', agrees: false, point: undefined };

export const location = {
  permission: async () => fakeLocation.permission,
  request: jest.fn(async () => {
    fakeLocation.permission = fakeLocation.agrees ? 'granted' : 'denied';
    return fakeLocation.agrees;
  }),
  lastKnown: async () => fakeLocation.point,
  current: jest.fn(async () => fakeLocation.point),
};
