import { z } from 'zod';
import { placeReply } from './places';

/** What the app needs to know about its server before anyone signs in. */
export const serverInfoReply = z.object({
  /** True while the stand-in processor is in use, so no money moves. */
  standInPayments: z.boolean(),
  /** A public `pk.` token for map tiles. */
  mapboxToken: z.string().nullable(),
  /** Null outside the demo. */
  demo: z
    .object({
      cities: z.array(placeReply),
      /** Signs in as a sample caregiver. Null in an empty demo. */
      caregiverSubject: z.string().nullable(),
    })
    .nullable(),
});
export type ServerInfo = z.output<typeof serverInfoReply>;
