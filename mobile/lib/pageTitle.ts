/** What a browser's tab and history call a screen. */
export const pageTitle = (screen?: string): string => (screen ? `${screen} · Nearpaw` : 'Nearpaw');
