export const deviceZone = jest.fn(() => 'Europe/London');
