export const pickFile = jest.fn(async () => undefined);

/** What the user picks next. */
export function offerFile(text: string, sizeBytes = Buffer.byteLength(text)) {
  pickFile.mockResolvedValueOnce({ name: 'picked.backup', sizeBytes, text: async () => text });
}
