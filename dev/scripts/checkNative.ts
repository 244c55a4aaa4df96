/** Checks what can be checked of the phone builds without their SDKs: `npm run check:native`. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ANDROID_CHECKS} from '../nativeChecks/androidChecks';
import {BUNDLE_CHECKS} from '../nativeChecks/bundleChecks';
import {IOS_CHECKS} from '../nativeChecks/iosChecks';
import {LINKING_CHECKS} from '../nativeChecks/linkingChecks';
import type {NativeCheck} from '../nativeChecks/nativeCheck';
import {SYNTAX_CHECKS} from '../nativeChecks/syntaxChecks';
import {WIRING_CHECKS} from '../nativeChecks/wiringChecks';

const runCheck = async ({name, run}: NativeCheck): Promise<void> => {
  const scratchDirectory = mkdtempSync(join(tmpdir(), 'nuthatch-check-'));
  try {
    await run(scratchDirectory);
    console.log(`ok    ${name}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(
      `FAIL  ${name}\n${error instanceof Error ? error.message : error}\n`,
    );
  } finally {
    rmSync(scratchDirectory, {recursive: true, force: true});
  }
};

const runChecks = async (): Promise<void> => {
  for (const check of [
    ...SYNTAX_CHECKS,
    ...IOS_CHECKS,
    ...ANDROID_CHECKS,
    ...WIRING_CHECKS,
    ...LINKING_CHECKS,
  ]) {
    await runCheck(check);
  }
  await Promise.all(BUNDLE_CHECKS.map(runCheck));
};

runChecks();
