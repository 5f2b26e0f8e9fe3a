import { z } from 'zod';

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

const environment = z.object({
  NODE_ENV: z.string().toLowerCase().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATA_DIR: z.string().default('.data'),
  MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token (pk.…), since the app receives it')
    .optional(),
  CARD_PROCESSOR: z.literal('stand-in', 'the only processor is stand-in').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.every((item) => proxyAddress.safeParse(item).success && !item.endsWith('/0')),
      'must list the proxy’s addresses or ranges, such as loopback or 10.0.0.0/8',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  DEMO_DATA: z.enum(['samples', 'none']).default('samples'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof environment>;

export const isProduction = ({ NODE_ENV }: Settings): boolean => NODE_ENV === 'production';

/** A fault in how the server was started, fit to print without a stack trace. */
export class StartupProblem extends Error {}

/** Checks the environment at boot. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environment.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new StartupProblem(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}
