/** Names the browser's tab after the screen in front. Phones have no such title. */
export function useWindowTitle(_title: string): void {}
