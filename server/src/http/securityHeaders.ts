import helmet from '@fastify/helmet';
import type { Api } from './routes';

const SELF = "'self'";
const NONE = "'none'";
const TILES = 'https://api.mapbox.com';
/** A picked photo is shown and read back through such an address. */
const PICKED = ['blob:', 'data:'];

/** Nothing here asks for an upgrade to https, so plain http on a local network works. */
export async function secureReplies(api: Api): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web and Leaflet write their styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, TILES, ...PICKED],
        connectSrc: [SELF, ...PICKED],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // A Mapbox token that is restricted to a site needs to see the origin.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}
