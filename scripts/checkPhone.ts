/** Checks what a phone build consumes, without Xcode or the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './checkPhone/checkAutolinking';
import { checkBundles } from './checkPhone/checkBundles';
import { checkNativeProjects } from './checkPhone/checkNativeProjects';

const projectDirectory = path.resolve(__dirname, '..');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'check-phone-'));

const checks: Record<string, () => string[]> = {
  autolinking: () => checkAutolinking(projectDirectory),
  'native projects': () =>
    checkNativeProjects(projectDirectory, path.join(temporaryDirectory, 'project')),
  'Hermes bundles': () => checkBundles(projectDirectory, path.join(temporaryDirectory, 'bundles')),
};

try {
  for (const [checkName, runCheck] of Object.entries(checks)) {
    const failures = runCheck();
    console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
    for (const failure of failures) console.log(`  ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
