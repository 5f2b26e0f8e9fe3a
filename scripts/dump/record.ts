import { thumbnailUrl } from '@nearpaw/domain';
import { BERLIN } from '../../server/src/testing/listingBody';
import { photoHash, type Recording } from '../../server/src/testing/dumps';
import type { Market } from './sampleMarket';
import type { Actor, Stage } from './stage';

const OWN = [
  '/me',
  '/pets',
  '/bookings',
  '/me/unavailability',
  '/me/payouts',
  '/threads',
  '/notifications?limit=100',
  '/me/unread',
  '/me/notification-toggles',
];

async function repliesTo(
  actor: Actor,
  { caregiver, threadId }: Market,
): Promise<Record<string, unknown>> {
  const paths = [
    ...OWN,
    ...(await actor.get('/bookings')).items.map(({ id }: { id: string }) => `/bookings/${id}`),
    `/caregivers/search?lat=${BERLIN.lat}&lng=${BERLIN.lng}&pet=dog:12`,
    `/caregivers/${caregiver.id}`,
    `/caregivers/${caregiver.id}/reviews`,
    `/threads/${threadId}/messages`,
    ...(actor === caregiver ? ['/me/caregiver'] : []),
  ];
  const replies: Record<string, unknown> = {};
  for (const path of paths) replies[path] = await actor.get(path);
  return replies;
}

/** All that each person can see, for a later release to show again. */
export async function record(stage: Stage, market: Market): Promise<Recording> {
  const people = [];
  for (const actor of stage.actors) {
    const { deviceKey, token } = actor;
    people.push({ deviceKey, token, replies: await repliesTo(actor, market) });
  }
  const photos: Recording['photos'] = {};
  for (const path of stage.photos.flatMap((url) => [url, thumbnailUrl(url)])) {
    const reply = await fetch(stage.url + path);
    if (!reply.ok) throw new Error(`A photo gave ${reply.status}.`);
    photos[path] = photoHash(Buffer.from(await reply.arrayBuffer()));
  }
  const note = 'Sample data. The keys and tokens open only this dump.';
  return { note, now: stage.now, people, photos };
}
