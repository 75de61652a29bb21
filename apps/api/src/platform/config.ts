import { z } from 'zod';
import { OperatorError } from './operator-error';

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const environment = z
  .object({
    DATABASE_URL: z
      .string({
        error:
          'the address of a PostgreSQL database, such as postgres://user:password@localhost:5432/roundbook',
      })
      .regex(/^postgres(ql)?:\/\//),
    DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
    HOST: z.string().optional(),
    PORT: wholeNumber(0, 65_535).default(3000),
    ROADS_DIR: z.string().default('roads'),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    NOTIFIER_MODULE: z.string().optional(),
    EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY: z.string().optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, { error: `one of ${LOG_LEVELS.join(', ')}` }).default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    host: env.HOST,
    port: env.PORT,
    roadsDir: env.ROADS_DIR,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    notifierModule: env.NOTIFIER_MODULE,
    googleMaps: env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY !== undefined,
  }));

export type Config = z.output<typeof environment>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const result = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map(({ path, message }) => `Set ${path.join('')} to ${message}.`).join('\n'),
  );
}
