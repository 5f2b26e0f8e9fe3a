import { z } from 'zod';

export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
/** The longer side of a stored photo, at most. */
export const PHOTO_SIDE_PX = 1600;

export const photoReply = z.object({ url: z.string() });
export type PhotoReply = z.output<typeof photoReply>;

export const photoQuery = z.object({
  size: z.literal('thumb', 'The size can only be thumb.').optional(),
});

/** The list-size version of a photo, about 320 px. */
export const thumbnailUrl = (url: string): string => url.replace(/(\?.*)?$/, '?size=thumb');
