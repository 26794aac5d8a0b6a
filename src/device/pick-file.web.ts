import { getDocumentAsync } from 'expo-document-picker';
import type { pickFile as native } from './pick-file';

export const pickFile: typeof native = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, sizeBytes: file.size, text: () => file.text() };
};
