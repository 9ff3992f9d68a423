import which from 'which';

export const LANDSCAPE_TABLET = { width: 1180, height: 820 };
export const PORTRAIT_TABLET = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome', 'chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to its executable.');
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--enable-unsafe-swiftshader', '--use-fake-device-for-media-stream', '--disable-quic'],
};
