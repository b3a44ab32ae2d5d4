import type { Page } from '@playwright/test';

import { PHONE_OPTIONS } from '../browser';

export interface Variant {
  viewport: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
}

const NARROW_VIEWPORT = { width: 320, height: 640 };
const LARGE_FONT_SCALE = 1.3;

export const VARIANTS = {
  light: { viewport: PHONE_OPTIONS.viewport },
  dark: { viewport: PHONE_OPTIONS.viewport, colorScheme: 'dark' },
  'large-text': { viewport: PHONE_OPTIONS.viewport, fontScale: LARGE_FONT_SCALE },
  'narrow-large-text': { viewport: NARROW_VIEWPORT, fontScale: LARGE_FONT_SCALE },
  narrow: { viewport: NARROW_VIEWPORT },
  tablet: { viewport: { width: 834, height: 1194 } },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

/** Returns the variants that SCREENSHOT_VARIANTS lists, or all of them. */
export function getSelectedVariantNames() {
  const knownNames = Object.keys(VARIANTS);
  const names = process.env.SCREENSHOT_VARIANTS?.split(',') ?? knownNames;
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`SCREENSHOT_VARIANTS has "${unknownName}"; expected ${knownNames.join(', ')}`);
  }
  return names as VariantName[];
}

export async function applyVariant(page: Page, variant: Variant) {
  const { viewport, colorScheme = 'light', fontScale = 1 } = variant;
  await Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
  await page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}
