import { execSync, spawn } from 'node:child_process';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventually } from './server';

const pem = (key) => key.export({ type: 'pkcs8', format: 'pem' });

const NPM_START = JSON.parse(readFileSync('package.json', 'utf8')).scripts.start.split(' ').slice(1);

export const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

export const buildProductionServer = () => execSync('npm run --silent build');

const productionSettings = (databaseUrl) => ({
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  ACCESS_TOKEN_KEYS: pem(signingKey),
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  APPLE_BUNDLE_ID: 'com.example.dailyplay',
  APPLE_APP_ID: '1',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: pem(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey),
});

/** The built server as a process of its own, logging to a file. */
export async function startProcess(databaseUrl, args = NPM_START) {
  const folder = mkdtempSync(join(tmpdir(), 'daily-play-'));
  const file = openSync(join(folder, 'log'), 'w');
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...productionSettings(databaseUrl) },
    stdio: ['ignore', file, file],
  });
  process.once('exit', () => child.kill('SIGKILL'));
  const exited = once(child, 'exit');
  const log = () => readFileSync(join(folder, 'log'), 'utf8');
  const url = await eventually(
    () => /listening at (http[^"\s]+)/.exec(log())?.[1] ?? Promise.reject(new Error(log())),
  );
  return {
    url,
    log,
    pid: child.pid,
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      const [code] = await exited;
      rmSync(folder, { recursive: true, force: true });
      return code;
    },
  };
}
