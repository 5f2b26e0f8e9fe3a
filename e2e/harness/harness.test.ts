import { BERLIN, demoForSuite, expect, test } from '.';

const demo = demoForSuite();

test('a phone has the chosen clock, zone and position', async () => {
  await demo.setClock('2027-03-01T09:00:00Z');
  const page = await demo.open({ timeZone: 'Asia/Tokyo', position: BERLIN });
  await expect(page.locator('#root > *').first()).toBeVisible();
  expect(await page.evaluate(() => new Date().toString())).toContain('Mar 01 2027 18:0');
  const latitude = await page.evaluate(
    () =>
      new Promise((found) =>
        navigator.geolocation.getCurrentPosition(({ coords }) => found(coords.latitude)),
      ),
  );
  expect(latitude).toBe(BERLIN.lat);
});

test('a page error is a fault', async () => {
  const page = await demo.open({ as: null });
  await Promise.all([
    page.context().waitForEvent('weberror'),
    page.addScriptTag({ content: 'throw new Error("planted")' }),
  ]);
  await expect(demo.closePhones()).rejects.toThrow(/Page error.*planted/);
});

test('a request to another server is stopped, and is a fault', async () => {
  const page = await demo.open({ as: null });
  // Our own server under another name, so that nothing leaves even if the guard is broken.
  const elsewhere = `${demo.url.replace('127.0.0.1', 'localhost')}/health`;
  await expect(page.goto(elsewhere)).rejects.toThrow('ERR_FAILED');
  await expect(demo.closePhones()).rejects.toThrow(`Request outside our server: ${elsewhere}`);
});
