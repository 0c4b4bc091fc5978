import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Set CHROMIUM_PATH, or put one of ${EXECUTABLE_NAMES.join(', ')} on PATH`);
  }
  return executablePath;
}

export const launchOptions = { executablePath: findChromium() };
