import { execSync } from 'node:child_process';

/** Builds the production browser app, unless REUSE_BUILD is set. */
export default function buildApp(): void {
  if (!process.env.REUSE_BUILD) {
    execSync('npm run --silent build -- --logLevel error', {
      cwd: new URL('../../../app', import.meta.url),
      env: { ...process.env, NODE_ENV: 'production' },
      stdio: 'inherit',
    });
  }
}
