import latinUrl from '@fontsource-variable/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-latin-wght-normal.woff2?url';
import thaiUrl from '@fontsource-variable/noto-sans-thai/files/noto-sans-thai-thai-wght-normal.woff2?url';
import vietnameseLatinUrl from '@fontsource/be-vietnam-pro/files/be-vietnam-pro-latin-600-normal.woff2?url';
import vietnameseUrl from '@fontsource/be-vietnam-pro/files/be-vietnam-pro-vietnamese-600-normal.woff2?url';
import burmeseUrl from '@fontsource/noto-sans-myanmar/files/noto-sans-myanmar-myanmar-600-normal.woff2?url';

import { detectWritingSystem } from '@/i18n/writingSystem';

declare const self: DedicatedWorkerGlobalScope;

const FONT_WEIGHT = '600';
const FONT_URLS = {
  Latin: latinUrl,
  VietnameseLatin: vietnameseLatinUrl,
  Vietnamese: vietnameseUrl,
  Thai: thaiUrl,
  Burmese: burmeseUrl,
};

/** A canvas doesn't wait for fonts, so this must finish before the first frame is drawn. */
export async function loadOverlayFonts(): Promise<void> {
  const faces = Object.entries(FONT_URLS).map(
    ([family, url]) => new FontFace(family, `url(${url})`, { weight: FONT_WEIGHT }),
  );
  for (const face of await Promise.all(faces.map((face) => face.load()))) self.fonts.add(face);
}

export function getOverlayFont(text: string, sizePx: number): string {
  const latinFamily =
    detectWritingSystem(text, 'en') === 'vietnamese' ? 'VietnameseLatin' : 'Latin';
  return `${FONT_WEIGHT} ${sizePx}px ${latinFamily}, Vietnamese, Thai, Burmese, sans-serif`;
}
