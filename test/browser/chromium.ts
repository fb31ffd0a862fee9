import { chromium } from 'playwright-core';
import which from 'which';

/** Launches the Chromium that `CHROMIUM_PATH` names, or else the one on the path. */
export async function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
  });
}
