import { Linking } from 'react-native';

/** This app's page in the system's settings, where a denied permission can be granted. */
export const appSettings = { canOpen: true, open: (): void => void Linking.openSettings() };
