import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const MAX_BUNDLE_SIZE_BYTES = 8_000_000;
const NON_PRODUCTION_SOURCE_PATTERN = /(^|\/)(dev|e2e|benchmarks|testing)\/|\.test\./;

function assertOnlyProductionSources(bundlePath: string): void {
  const { sources } = z
    .object({ sources: z.array(z.string()) })
    .parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert.notEqual(projectSources.length, 0, `${bundlePath}.map lists no project source`);
  assert.deepEqual(
    projectSources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${bundlePath}: ${projectSources.length} project files, none from dev/`);
}

function checkHermesBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no Hermes bundle`);
  const bundlePath = path.join(directory, fileName);
  assertOnlyProductionSources(bundlePath);

  const { size } = statSync(bundlePath);
  assert(size < MAX_BUNDLE_SIZE_BYTES, `${bundlePath} size ${size} exceeds MAX_BUNDLE_SIZE_BYTES`);
  console.log(`${bundlePath}: ${size} bytes`);
}

/** Installs and loads the functions package outside the checkout, as a deployment does. */
function checkFunctionsPackage(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'doran-functions-'));
  try {
    for (const name of ['package.json', 'lib'])
      cpSync(`functions/${name}`, path.join(directory, name), { recursive: true });
    const options = { cwd: directory, stdio: 'inherit' } as const;
    execFileSync('npm', ['install', '--silent', '--no-audit'], options);
    execFileSync(
      process.execPath,
      ['--print', `'Functions: ' + Object.keys(require('./')).join(', ')`],
      options,
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

checkHermesBundle('ios');
checkHermesBundle('android');
assertOnlyProductionSources('functions/lib/index.js');
checkFunctionsPackage();
