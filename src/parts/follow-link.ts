import { router } from 'expo-router';

/** For a press. The router renders all its navigators at once, so that is left until the press itself has ended. */
export const followLink = (href: string): void => void setTimeout(() => router.navigate(href));

/** The same, onto a new screen even if the link's is open further down. */
export const pushLink = (href: string): void => void setTimeout(() => router.push(href));
