import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

const HERMES_COMPILERS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, path) {
  return join(dirname(require.resolve(`${packageName}/package.json`)), path);
}

function buildBundle(platform) {
  const outputDirectory = join('dist', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      resolvePackageFile('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in a release build: Hermes does its own optimisation.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundlePath;
}

function compileBundle(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMES_COMPILERS)) {
    console.warn(`${bundlePath} was not compiled: Hermes publishes no compiler for host=${host}`);
    return;
  }
  const compilerPath = resolvePackageFile('hermes-compiler', `hermesc/${HERMES_COMPILERS[host]}`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

for (const platform of ['android', 'ios']) {
  compileBundle(buildBundle(platform));
}
