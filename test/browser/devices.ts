import type { Page } from '@playwright/test';

interface Device {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export const DEVICES = {
  'small-phone': { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  'large-phone': { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  'small-tablet': { width: 600, height: 960, insets: { top: 24, bottom: 24 } },
  'small-tablet-landscape': { width: 960, height: 600, insets: { top: 24, bottom: 24 } },
  'tablet-portrait': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  'tablet-landscape': { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
} satisfies Record<string, Device>;

export async function emulateDevice(page: Page, { width, height, insets }: Device) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Shrinks the app as the keyboard does on a phone, without changing the window size. A browser has
 * no keyboard events, so this also hides the bottom tabs, as TabBar does on those events.
 */
export async function emulateKeyboard(page: Page) {
  await page.addStyleTag({
    content: `
      body { background: #8b9099 }
      #root { height: 60% !important }
      @media (max-width: 767px) { [role='tablist'] { display: none !important } }`,
  });
}
