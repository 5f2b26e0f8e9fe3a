import { describe, expect, it } from 'vitest';
import { BERLIN, listingBody } from '../testing/listings';
import { serverForSuite } from '../testing/testServer';

describe('in the demo', () => {
  const server = serverForSuite();

  it('sets the clock, and keeps it when the next time is not valid', async () => {
    const person = await server.person();
    const set = await person.post('/stand-in/clock', { now: '2027-06-01T12:00:00+02:00' });
    expect(set).toEqual({ status: 200, body: { now: '2027-06-01T10:00:00.000Z' } });
    expect((await person.post('/stand-in/clock', { now: 'tomorrow' })).status).toBe(400);
    expect(server.clock.now()).toEqual(new Date('2027-06-01T10:00:00Z'));
  });

  it('brings a listing into search once payouts are ready, in either order', async () => {
    const [early, late, owner] = [
      await server.person(),
      await server.person(),
      await server.person(),
    ];
    const found = async () =>
      (await owner.get(`/caregivers/search?lat=${BERLIN.lat}&lng=${BERLIN.lng}`)).body.total;

    await early.post('/stand-in/payouts/ready');
    await early.put('/me/caregiver', listingBody());
    await late.put('/me/caregiver', listingBody());
    expect(await found()).toBe(1);

    await late.post('/stand-in/payouts/ready');
    expect((await late.post('/stand-in/payouts/ready')).status).toBe(200);
    expect(await found()).toBe(2);
  });
});

describe('outside the demo', () => {
  const server = serverForSuite({ demo: null });

  it('has no stand-in routes', async () => {
    const { body } = await server.client().post('/auth/session', { deviceKey: 'a'.repeat(64) });
    const person = server.client(body.token);
    const answers = [
      await person.get('/me'),
      await person.post('/stand-in/clock', { now: '2027-06-01T12:00:00Z' }),
      await person.post('/stand-in/payouts/ready'),
      await person.get('/stand-in/pictures/corgi/park/sky.webp'),
    ];
    expect(answers.map(({ status }) => status)).toEqual([200, 404, 404, 404]);
  });
});
