import type { AxiosInstance } from 'axios';
import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportRequest } from '@/api/runExport';
import { resolveLanguage } from '@/i18n/languages';

import { ExportCard, type ExportJob } from './ExportCard';
import styles from './Exports.module.css';

type WithoutLanguage<Request> = Request extends unknown ? Omit<Request, 'language'> : never;
type StartExport = (title: string, request: WithoutLanguage<ExportRequest>) => void;

const StartExportContext = createContext<StartExport>(() => {});

/** Returns a function that has the server make a file, and downloads it once it is ready. */
export function useStartExport(): StartExport {
  return use(StartExportContext);
}

interface ExportsProviderProps {
  http: AxiosInstance;
  children: ReactNode;
}

/** Shows the exports in progress, which go on while the supervisor looks at other scans. */
export function ExportsProvider({ http, children }: ExportsProviderProps): ReactElement {
  const { t, i18n } = useTranslation('search');
  const [jobs, setJobs] = useState<ExportJob[]>([]);
  const nextId = useRef(0);

  const startExport: StartExport = (title, request) => {
    const language = resolveLanguage([i18n.language]);
    const job = { id: nextId.current++, title, request: { ...request, language } };
    const isRepeat = (other: ExportJob): boolean =>
      JSON.stringify(other.request) === JSON.stringify(job.request);
    setJobs((current) => [...current.filter((other) => !isRepeat(other)), job]);
  };

  return (
    <StartExportContext value={startExport}>
      {children}
      <ul aria-label={t('exports.label')} aria-live="polite" className={styles.list}>
        {jobs.map((job) => (
          <ExportCard
            key={job.id}
            http={http}
            job={job}
            onRetry={() => startExport(job.title, job.request)}
            onClose={() => setJobs((current) => current.filter((other) => other !== job))}
          />
        ))}
      </ul>
    </StartExportContext>
  );
}
