import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type TextFile = Readonly<{ name: string; mimeType: string; text: string }>;

/** Hands a file to the user: through the share sheet, or on the web as a download. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
