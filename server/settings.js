import { z } from 'zod';

const commaList = item =>
  z
    .string()
    .transform(text => text.split(',').map(part => part.trim()))
    .pipe(z.array(item));

const wholeNumber = z.string().regex(/^\d+$/).transform(Number);

// Each description finishes the sentence "It must be …".
const ENVIRONMENT = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('like postgres://user:password@host/database'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe('like smtps://user:password@host'),
  MAIL_FROM: z
    .string()
    .includes('@')
    .describe('the address that sign-in codes and summaries come from'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .describe('the address at which phones reach this server, with https://'),
  AUTH_SECRET: z.string().min(32).describe('at least 32 random characters'),
  PORT: wholeNumber
    .pipe(z.number().max(65535))
    .default(3000)
    .describe('a port number'),
  HOST: z.string().optional(),
  TRUST_PROXY: z
    .union([
      wholeNumber,
      commaList(
        z.union([
          z.enum(['loopback', 'linklocal', 'uniquelocal']),
          z.ipv4(),
          z.ipv6(),
          z.cidrv4(),
          z.cidrv6(),
        ]),
      ),
    ])
    .default(0)
    .describe('the number of proxies in front, or their addresses'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/)
    .optional()
    .describe('a team id and bundle id, like ABCDE12345.com.voltmark.app'),
  ANDROID_PACKAGE: z.string().default('com.voltmark.app'),
  ANDROID_CERT_FINGERPRINTS: commaList(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/),
  )
    .default([])
    .describe('SHA-256 fingerprints like AB:CD:…, separated by commas'),
});

export class SettingsError extends Error {}

export function readSettings(environment) {
  const given = Object.fromEntries(
    Object.keys(ENVIRONMENT.shape).map(name => [
      name,
      String(environment[name] ?? '').trim() || undefined,
    ]),
  );
  const { data, error } = ENVIRONMENT.safeParse(given);
  if (error) {
    const names = new Set(error.issues.map(issue => issue.path[0]));
    const lines = [...names].map(name => {
      const fault = given[name] ? 'is not valid' : 'is not set';
      return `${name} ${fault}. It must be ${ENVIRONMENT.shape[name].description}.`;
    });
    throw new SettingsError(lines.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL,
    authSecret: data.AUTH_SECRET,
    port: data.PORT,
    host: data.HOST,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    iosAppId: data.IOS_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidCertFingerprints: data.ANDROID_CERT_FINGERPRINTS,
  };
}
