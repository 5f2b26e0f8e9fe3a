import type { BrowserContext, Page } from 'playwright';
import { expect as playwrightExpect } from 'playwright/test';
import { buildStale } from '../../scripts/build/buildStale';
import { launchChromium } from '../../scripts/chromium';
import { startNearpaw } from '../../scripts/serverProcess';
import { apiHelpers } from './api';
import { newPhone, PATIENCE_MS, type PhoneOptions } from './phone';

export { screenshot } from './phone';
export { BERLIN } from '../../server/src/testing/listingBody';

/** Playwright's `expect`: assertions on locators, and `expect.poll`, wait until they hold. */
export const expect = playwrightExpect.configure({ timeout: PATIENCE_MS });

export interface DemoOptions {
  /** With the sample caregivers. By default the demo is empty. */
  samples?: boolean;
  /** More environment variables for the server. */
  settings?: Record<string, string>;
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** Builds what is stale, then starts the built demo and a browser. */
export async function startDemo({ samples = false, settings }: DemoOptions = {}) {
  await buildStale();
  const browser = await launchChromium();
  const server = await startNearpaw('demo', {
    DEMO_DATA: samples ? 'samples' : 'none',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...settings,
  }).catch(async (error) => {
    await browser.close();
    throw error;
  });
  const { setServerClock, ...api } = apiHelpers(server.url);
  const faults: string[] = [];
  let now: Date | undefined;

  /** Time runs on in the page, since a stopped `Date.now` would stall debouncing. */
  async function matchClock(phone: BrowserContext): Promise<void> {
    if (now) await phone.clock.setSystemTime(now);
  }

  async function closePhones(): Promise<void> {
    await Promise.all(browser.contexts().map((phone) => phone.close()));
    const found = faults.splice(0);
    if (found.length > 0) throw new Error(found.join('\n'));
  }

  return {
    url: server.url,
    ...api,

    /** Opens the app on a new phone. */
    async open(options: PhoneOptions = {}): Promise<Page> {
      const as = options.as === undefined ? await api.person() : options.as;
      const phone = await newPhone(browser, server.url, { ...options, as }, faults);
      await matchClock(phone);
      const page = await phone.newPage();
      await page.goto(options.path ?? '');
      return page;
    },

    /** Sets the clock of the server and of every phone. */
    async setClock(instant: string | Date): Promise<void> {
      now = new Date(instant);
      await setServerClock(now);
      await Promise.all(browser.contexts().map(matchClock));
    },

    /** Ends the server for good, and leaves the phones open. */
    stopServer: server.stop,

    pages: (): Page[] => browser.contexts().flatMap((phone) => phone.pages()),

    /** Throws if any phone had a page error or reached outside our server. */
    closePhones,

    stop: (): Promise<void> =>
      closePhones().finally(() => Promise.all([browser.close(), server.stop()])),
  };
}
