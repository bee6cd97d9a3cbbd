import { BlockList, isIP } from 'node:net';
import { availableParallelism } from 'node:os';
import Joi from 'joi';
import type { ModelSettings } from './coach/modelClient';
import { DEFAULT_POOL_SIZE } from './database/connection';
import { DEFAULT_FILES_DIRECTORY } from './paths';

/** More would exceed PostgreSQL's default of 100 connections. */
const MAX_DEFAULT_PROCESS_COUNT = 6;

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  processCount: number;
  filesDirectory: string;
  logLevel: string;
  tlsFiles: { certificate: string; key: string } | null;
  trustedProxies: string | undefined;
  model: ModelSettings | null;
}

interface Environment {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  HOST: string;
  PORT: number;
  PROCESS_COUNT?: number;
  FILES_DIR: string;
  LOG_LEVEL: string;
  TLS_CERT_FILE?: string;
  TLS_KEY_FILE?: string;
  TLS_PROXY?: string;
  MODEL_URL?: string;
  MODEL_NAME?: string;
  MODEL_KEY?: string;
}

const textSchema = Joi.string().trim().empty('');
const integerSchema = Joi.number().integer().empty('');
const addressesSchema = Joi.array().items(Joi.string().trim().ip({ cidr: 'optional' }));

const environmentSchema = Joi.object<Environment>({
  DATABASE_URL: textSchema
    .pattern(/^postgres(ql)?:\/\//)
    .required()
    // The default message would print the value, and with it the password.
    .messages({ 'string.pattern.base': '{#label} must start with postgres://' }),
  DATABASE_POOL_SIZE: integerSchema.min(DEFAULT_POOL_SIZE).max(200).default(DEFAULT_POOL_SIZE),
  HOST: textSchema.hostname().default('127.0.0.1'),
  PORT: integerSchema.port().default(3000),
  PROCESS_COUNT: integerSchema.min(1).max(256),
  FILES_DIR: textSchema.default(DEFAULT_FILES_DIRECTORY),
  LOG_LEVEL: textSchema.valid('error', 'warn', 'info', 'debug').default('info'),
  TLS_CERT_FILE: textSchema,
  TLS_KEY_FILE: textSchema,
  TLS_PROXY: textSchema.custom((value: string, helpers) =>
    addressesSchema.validate(value.split(',')).error
      ? helpers.message({ custom: '{#label} must be comma-separated IP addresses or CIDR ranges' })
      : value,
  ),
  MODEL_URL: textSchema.uri({ scheme: ['http', 'https'] }),
  MODEL_NAME: textSchema,
  MODEL_KEY: textSchema,
})
  .with('TLS_CERT_FILE', 'TLS_KEY_FILE')
  .with('TLS_KEY_FILE', 'TLS_CERT_FILE')
  .with('MODEL_URL', 'MODEL_NAME')
  .messages({ 'object.with': '{#main} also needs {#peer}' })
  .prefs({ abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } });

function isLoopbackHost(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host === 'localhost' || loopback.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4');
}

/** A local PostgreSQL needs about half of the cores. More processes would only shrink batches. */
export function getDefaultProcessCount(databaseUrl: string, coreCount: number): number {
  const isDatabaseLocal = isLoopbackHost(URL.parse(databaseUrl)?.hostname || 'localhost');
  return Math.min(
    isDatabaseLocal ? Math.ceil(coreCount / 2) : coreCount,
    MAX_DEFAULT_PROCESS_COUNT,
  );
}

/** Throws an error that names every invalid variable of `environment`. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = environmentSchema.validate({ ...environment });
  if (result.error) {
    throw new Error(`Invalid settings: ${result.error.message}`);
  }
  const { HOST, TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY, MODEL_URL, MODEL_NAME, ...values } =
    result.value;
  if (!isLoopbackHost(HOST) && !TLS_CERT_FILE && !TLS_PROXY) {
    throw new Error(
      `HOST=${HOST} would send data unencrypted. Set TLS_CERT_FILE and TLS_KEY_FILE, ` +
        'or set TLS_PROXY to the address of the proxy that terminates TLS.',
    );
  }
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: HOST,
    port: values.PORT,
    processCount:
      values.PROCESS_COUNT ?? getDefaultProcessCount(values.DATABASE_URL, availableParallelism()),
    filesDirectory: values.FILES_DIR,
    logLevel: values.LOG_LEVEL,
    tlsFiles:
      TLS_CERT_FILE && TLS_KEY_FILE ? { certificate: TLS_CERT_FILE, key: TLS_KEY_FILE } : null,
    trustedProxies: TLS_PROXY,
    model:
      MODEL_URL && MODEL_NAME ? { url: MODEL_URL, name: MODEL_NAME, key: values.MODEL_KEY } : null,
  };
}
