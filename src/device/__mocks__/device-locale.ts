export const deviceLocale = {
  tags: jest.fn(() => ['en-GB']),
  languages: jest.fn(() => deviceLocale.tags().map((tag) => tag.split('-')[0])),
  uses24HourClock: jest.fn(() => true),
};
