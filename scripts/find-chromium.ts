import { sync as findOnPath } from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH when it is set, and otherwise the first browser on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => findOnPath(name, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
}
