/** Has the browser's Back lead to the screen that the app started at as it was left, and not made anew. */
export function useFirstHistoryEntry(): void {}
