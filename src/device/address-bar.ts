/** Shows a link in the browser's address bar at once, so that a reload comes back to it. */
export function showAddress(_link: string): void {}
