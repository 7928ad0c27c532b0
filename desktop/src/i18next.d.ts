import type { shared } from '@/i18n/locales/en';
import type claims from '@/i18n/locales/en/claims.json';
import type live from '@/i18n/locales/en/live.json';
import type orders from '@/i18n/locales/en/orders.json';
import type summary from '@/i18n/locales/en/summary.json';

import type desktop from './locales/en/desktop.json';
import type password from './locales/en/password.json';
import type recorder from './locales/en/recorder.json';
import type search from './locales/en/search.json';
import type share from './locales/en/share.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof shared & {
      claims: typeof claims;
      desktop: typeof desktop;
      live: typeof live;
      orders: typeof orders;
      password: typeof password;
      recorder: typeof recorder;
      search: typeof search;
      share: typeof share;
      summary: typeof summary;
    };
  }
}
