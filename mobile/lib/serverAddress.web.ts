/** The server that serves the web build also serves the API. */
export const serverAddress = (): string => window.location.origin;
