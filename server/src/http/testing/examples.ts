import { BERLIN, listingBody } from '../../testing/listings';
import type { Scene } from './scene';

export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** A request that succeeds in the scene, and names the scene's own things wherever it can. */
export interface Example extends Input {
  /** Who sends it. A newcomer is made for the occasion; `anyone` needs no session. */
  by: 'owner' | 'caregiver' | 'newcomer' | 'anyone';
  /** The status that a signed-in stranger gets for the very same request. */
  stranger: number;
}

const sentBy =
  (by: Example['by']) =>
  (stranger: number, input: Input = {}): Example => ({ by, stranger, ...input });
const [owner, caregiver] = [sentBy('owner'), sentBy('caregiver')];
const [newcomer, anyone] = [sentBy('newcomer'), sentBy('anyone')];
const of = (id: string, body?: unknown): Input => ({ params: { id }, body });

/** One for every route, in an order in which they all succeed. A new route needs a line here. */
export function examplesIn(scene: Scene): Record<string, Example> {
  const { ids, photos, changes, stay } = scene;
  const pet = { ...scene.pet, birthYear: 2020, photoUrl: photos.owner };
  const { startAt, endAt } = stay(50);
  const search = { ...BERLIN, pet: ['dog:12', 'cat'], service: 'boarding', startAt, endAt };
  const offer = scene.caregiver.listing.offers[0]?.id;
  const booking = { serviceOfferId: offer, petIds: scene.owner.petIds, ...stay(50) };
  const picture = { model: 'corgi', scene: 'park', palette: 'sky' };
  return {
    'GET /health': anyone(204),
    'GET /openapi.json': anyone(200),
    'GET /server-info': anyone(200),
    'POST /auth/session': anyone(200, { body: { deviceKey: 'ab'.repeat(32) } }),
    'DELETE /auth/session': newcomer(204),
    'GET /me': owner(200),
    'PATCH /me': owner(400, { body: { city: 'Bonn', roles: ['owner'], avatarUrl: photos.owner } }),
    'GET /me/deletion': owner(200),
    'POST /me/deletion': newcomer(202),

    'GET /places': owner(200, { query: { q: '12 Oak Street, Portland, ME', ...BERLIN } }),
    'GET /places/nearest': owner(200, { query: BERLIN }),
    'GET /caregivers/search': owner(200, { query: search }),
    'GET /caregivers/{id}': owner(200, of(scene.caregiver.id)),
    'GET /caregivers/{id}/reviews': owner(200, of(scene.caregiver.id)),

    'POST /bookings': owner(404, { body: booking }),
    'GET /bookings': owner(200, { query: { role: 'owner' } }),
    'GET /bookings/{id}': owner(404, of(ids.accepted)),
    'POST /bookings/{id}/payment': owner(404, of(ids.draft, { paymentMethod: 'test_ok' })),
    'POST /bookings/{id}/changes': owner(404, of(ids.accepted, scene.change(20))),
    'POST /bookings/{id}/changes/{changeId}/accept': caregiver(404, { params: changes.toAccept }),
    'POST /bookings/{id}/changes/{changeId}/reject': caregiver(404, { params: changes.toReject }),
    'POST /bookings/{id}/accept': caregiver(404, of(ids.toAccept)),
    'POST /bookings/{id}/decline': caregiver(404, of(ids.toDecline)),
    'POST /bookings/{id}/complete': caregiver(404, of(ids.inProgress)),
    'POST /bookings/{id}/cancel': owner(404, of(ids.toCancel, {})),
    'POST /bookings/{id}/review': owner(404, of(ids.completed, { rating: 4, text: 'Kind.' })),

    'GET /pets': owner(200),
    'POST /pets': owner(400, { body: pet }),
    'PATCH /pets/{id}': owner(404, of(ids.pet, scene.pet)),
    'DELETE /pets/{id}': owner(404, of(ids.pet)),
    'POST /photos': owner(201, { body: scene.image }),
    'GET /photos/{name}': anyone(200, { params: { name: photos.owner.split('/').pop() } }),

    'GET /me/caregiver': caregiver(200),
    'PUT /me/caregiver': caregiver(400, { body: listingBody({ photoUrls: [photos.caregiver] }) }),
    'GET /me/unavailability': caregiver(200),
    'POST /me/unavailability': caregiver(201, { body: scene.blockedDays }),
    'DELETE /me/unavailability/{id}': caregiver(404, of(ids.block)),
    'GET /me/payouts': caregiver(200),
    'POST /me/payouts/link': caregiver(200),
    'GET /processor/payout-setup/{id}': anyone(200, of(ids.payoutAccount)),

    'GET /threads': owner(200),
    'POST /threads': caregiver(404, { body: { userId: scene.owner.id } }),
    'GET /threads/{id}': owner(404, of(ids.threadId)),
    'GET /threads/{id}/messages': owner(404, of(ids.threadId)),
    'GET /notifications': owner(200),
    'POST /notifications/read': owner(200, { body: { ids: [ids.notification] } }),
    'GET /me/unread': owner(200),
    'POST /me/push-tokens': owner(204, { body: { token: 'a-device' } }),
    'GET /me/notification-toggles': owner(200),
    'PATCH /me/notification-toggles': owner(200, { body: { messages: false } }),

    'GET /stand-in/pictures/{model}/{scene}/{palette}.webp': anyone(200, { params: picture }),
    'GET /stand-in/pictures/{figure}/{number}.webp': anyone(200, {
      params: { figure: 'man', number: '1' },
    }),
    'GET /stand-in/payments': owner(404, { query: { bookingId: ids.accepted } }),
    'POST /stand-in/payouts/ready': caregiver(200),
    'POST /stand-in/clock': owner(200, { body: { now: scene.now } }),
  };
}
