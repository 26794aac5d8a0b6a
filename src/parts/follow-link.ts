import { router } from 'expo-router';

/** For a press. The router renders all its navigators at once, so that is left until the press itself has ended. */
export const followLink = (href: string): void => void setTimeout(() => router.navigate(href));
