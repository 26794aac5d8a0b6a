import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The size is known before anything is read. */
export type PickedFile = Readonly<{ name: string; sizeBytes: number; text: () => Promise<string> }>;

/** Offers files of every type, since systems know none for a `.backup`. Undefined if the user picks none. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  // `File.text` guesses the encoding on iOS and throws for some bytes, so all platforms decode alike here.
  return { name: asset.name, sizeBytes: file.size, text: async () => new TextDecoder().decode(await file.bytes()) };
}
