/** In a browser the address bar holds the link until the navigator mounts. */
export const openedLink = async (): Promise<string | null> => window.location.href;

export function forgetLink(): void {
  window.history.replaceState(null, '', '/app/');
}
