// Kept in the quick store's fake, so that reinstalling the app clears both.
const stored = () => jest.requireMock('../quick-store').stored;

export const privateFile = {
  read: (name) => stored().get(`private:${name}`) ?? null,
  write: (name, text) => void stored().set(`private:${name}`, text),
};
