/** The list-size version of a photo, about 320 px. */
export const thumbnailUrl = (url: string): string => `${url}?size=thumb`;
