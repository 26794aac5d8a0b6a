import { Share } from 'react-native';

export const share = {
  isAvailable: true,
  text: async (message: string): Promise<void> => void (await Share.share({ message })),
};
