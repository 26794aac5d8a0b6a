const clips = Array.from({ length: 40 }, (_, index) => ({ file: `rabbana${index + 1}.mp3`, isWholeAyah: false }));

export const rabbanaClips = {
  index: jest.fn(async () => ({ reciterId: 'alafasy', clips })),
  uri: async (file) => `file:///bundle/${file}`,
  keepOffline: async () => {},
};
