import {z} from 'zod';
import {portSetting, readEnvironment, type Environment} from './environment';

export const databaseUrlSetting = z
  .string()
  .regex(/^postgres(ql)?:\/\//)
  .describe(
    "your PostgreSQL database's address, such as postgres://user:password@localhost:5432/stridekin",
  );

const variables = {
  DATABASE_URL: databaseUrlSetting,
  SMTP_URL: z
    .url({protocol: /^smtps?$/})
    .describe(
      "your mail server's address, such as smtps://user:password@mail.example.com",
    ),
  MAIL_FROM: z
    .string()
    .includes('@')
    .describe('the sender of mail, such as "Stridekin <hello@example.com>"'),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .describe(
      'the address at which phones reach this server, such as https://api.example.com',
    ),
  CONTACT_EMAIL: z
    .email()
    .optional()
    .describe('the address that users may write to, such as help@example.com'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting(4000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
};

export function readSettings(environment: Environment) {
  const values = readEnvironment(variables, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    contactEmail:
      values.CONTACT_EMAIL ?? values.MAIL_FROM.replace(/^.*<|>$/g, ''),
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
}

export type ServerSettings = ReturnType<typeof readSettings>;
