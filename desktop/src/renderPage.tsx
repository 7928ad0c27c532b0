import '@fontsource-variable/atkinson-hyperlegible-next';
import '@fontsource-variable/noto-sans-thai';
import '@fontsource/be-vietnam-pro/400.css';
import '@fontsource/be-vietnam-pro/600.css';
import '@fontsource/be-vietnam-pro/700.css';
import '@fontsource/noto-sans-myanmar/400.css';
import '@fontsource/noto-sans-myanmar/600.css';
import './ui/global.css';

import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';

import { i18n } from './i18n';
import { applyTokens } from './ui/applyTokens';

/** Renders `page` into `#root` with the fonts, tokens and translations. Each entry calls it once. */
export function renderPage(page: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('document has no element with id "root"');
  applyTokens();
  createRoot(container).render(
    <StrictMode>
      <I18nextProvider i18n={i18n}>{page}</I18nextProvider>
    </StrictMode>,
  );
}
