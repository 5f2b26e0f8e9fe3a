import { z } from 'zod';

export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
/** The longer side of a stored photo, at most. */
export const PHOTO_SIDE_PX = 1600;
/** The shorter side of its thumbnail, at most. */
export const THUMB_SIDE_PX = 320;

export const photoReply = z.object({ url: z.string() });
export type PhotoReply = z.output<typeof photoReply>;

export const photoQuery = z.object({
  size: z.literal('thumb', 'The size can only be thumb.').optional(),
});

/** The list-size version of a photo. */
export const thumbnailUrl = (url: string): string => url.replace(/(\?.*)?$/, '?size=thumb');
