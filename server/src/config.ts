import { emailSchema } from '@hoofway/core';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { StartupError } from './startupError';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;

export interface ServerConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** Origin of the links in messages, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  regionDirectory: string;
  smsGatewayTemplate?: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed, or true for any. */
  trustProxy: boolean | string[];
  logLevel: (typeof LOG_LEVELS)[number];
}

function isEmailAddress(address: string): boolean {
  return emailSchema.safeParse(address).success;
}

function isSingleMailbox(header: string): boolean {
  const mailboxes = parseAddresses(header, { flatten: true });
  return mailboxes.length === 1 && /.@./.test(mailboxes[0].address);
}

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PROXY_RANGE_NAMES)])));

/** Each description completes the sentence "NAME must be ...". */
const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe('a URL such as postgres://user:password@host:5432/hoofway'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('a URL such as smtps://user:password@host:465'),
  MAIL_FROM: z
    .string()
    .refine(isSingleMailbox)
    .describe('one sender such as "Hoofway <alarm@example.org>"'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/')
    .describe('an origin without a path, such as https://hoofway.example.org'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).describe('an integer from 0 to 65535'),
  REGION_DIRECTORY: z.string().describe('the directory that region:import writes to'),
  SMS_GATEWAY_TEMPLATE: z
    .string()
    .includes('{number}')
    .refine((template) => isEmailAddress(template.replace('{number}', '1')))
    .optional()
    .describe('an address such as {number}@sms.example.org'),
  TRUST_PROXY: z
    .union([z.stringbool(), proxyListSchema])
    .default(false)
    .describe(`true, false or a list of addresses, CIDR ranges, ${PROXY_RANGE_NAMES.join(', ')}`),
  LOG_LEVEL: z
    .enum(LOG_LEVELS)
    .default('info')
    .describe(`one of ${LOG_LEVELS.join(', ')}`),
});

/** Throws a StartupError that names every missing or invalid variable, never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const faults = Object.entries(environmentSchema.shape)
      .filter(([name]) => error.issues.some((issue) => issue.path[0] === name))
      .map(([name, { description }]) => {
        const fault = name in variables ? 'is invalid' : 'is not set';
        return `${name} ${fault}; it must be ${description}.`;
      });
    throw new StartupError(faults.join(' '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    host: data.HOST,
    port: data.PORT,
    regionDirectory: data.REGION_DIRECTORY,
    smsGatewayTemplate: data.SMS_GATEWAY_TEMPLATE,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
