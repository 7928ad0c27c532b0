import { ChartColumn, LogOut, Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFilter } from '@/api/types';
import { normalizeCode } from '@/core/code';

import { useUsbScanner } from '../usbScanner/useUsbScanner';
import { IconButton } from '../ui/Button';
import { LanguagePicker } from '../ui/LanguagePicker';
import { PageHeader } from '../ui/PageHeader';
import { UserText } from '../ui/UserText';
import { QueryContent } from './QueryContent';
import { useGetSessionQuery } from './searchApi';
import styles from './SearchPage.module.css';
import { SummaryView } from './summary/SummaryView';
import { ToggleButton } from './ToggleButton';
import { VideosView } from './videos/VideosView';

const VIEWS = [
  { name: 'videos', icon: Search, titleKey: 'search:title' },
  { name: 'summary', icon: ChartColumn, titleKey: 'summary:title' },
] as const;

export function SearchPage({ onSignOut }: { onSignOut: () => void }): ReactElement {
  const { t } = useTranslation(['common', 'search', 'summary']);
  const sessionQuery = useGetSessionQuery(undefined, { refetchOnFocus: true });
  const [view, setView] = useState<(typeof VIEWS)[number]['name']>('videos');
  const [filter, setFilter] = useState<ScanFilter>({});
  const session = sessionQuery.data;

  function showScans(newFilter: ScanFilter): void {
    setFilter(newFilter);
    setView('videos');
  }

  // A scanned label replaces the whole filter, so that nothing can hide its parcel.
  useUsbScanner((text) => {
    if (!document.querySelector('dialog[open]')) showScans({ q: normalizeCode(text) });
  });

  return (
    <div className={styles.page}>
      <title>{`${t(`${view === 'videos' ? 'search' : 'summary'}:title`)} · ${t('appName')}`}</title>
      <PageHeader
        title={<UserText>{session?.account.name ?? t('appName')}</UserText>}
        status={
          <nav className={styles.navigation}>
            {VIEWS.map(({ name, icon, titleKey }) => (
              <ToggleButton
                key={name}
                variant="plain"
                icon={icon}
                isPressed={view === name}
                onClick={() => setView(name)}
              >
                {t(titleKey)}
              </ToggleButton>
            ))}
          </nav>
        }
      >
        <span className={styles.userName}>
          <UserText>{session?.user.displayName ?? ''}</UserText>
        </span>
        <LanguagePicker />
        <IconButton icon={LogOut} label={t('signOut')} onClick={onSignOut} />
      </PageHeader>
      <main className={styles.main}>
        <QueryContent query={sessionQuery}>
          {({ account }) =>
            view === 'videos' ? (
              <VideosView filter={filter} onFilterChange={setFilter} />
            ) : (
              <SummaryView retentionDays={account.retentionDays} onShowScans={showScans} />
            )
          }
        </QueryContent>
      </main>
    </div>
  );
}
