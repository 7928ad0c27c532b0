import type { AxiosInstance } from 'axios';
import { RotateCw, X } from 'lucide-react';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { type ExportRequest, runExport } from '@/api/runExport';
import type { Download } from '@/api/types';

import { downloadFile } from '../../downloadFile';
import { IconButton } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import styles from './Exports.module.css';

export interface ExportJob {
  id: number;
  title: string;
  request: ExportRequest;
}

interface ExportCardProps {
  http: AxiosInstance;
  job: ExportJob;
  onRetry: () => void;
  onClose: () => void;
}

/** Runs `job` while it is mounted. */
export function ExportCard({ http, job, onRetry, onClose }: ExportCardProps): ReactElement {
  const { t, i18n } = useTranslation(['search', 'claims', 'common']);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);

  const saveFile = useEffectEvent(({ url, fileName }: Download) => {
    downloadFile(url, fileName);
    onClose();
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    runExport({ http, request: job.request, onProgress: setProgress, signal }).then(
      (download) => saveFile(download),
      (cause) => !signal.aborted && setError(cause),
    );
    return () => controller.abort();
  }, [http, job]);

  const hasFailed = error !== null;
  return (
    <li className={styles.card}>
      <div className={styles.text}>
        <p className={styles.title}>{job.title}</p>
        {hasFailed ? (
          <p role="alert" className={styles.error}>
            {t('exports.failed')} {getErrorMessage(error, i18n)}
          </p>
        ) : (
          <>
            <p aria-hidden className={styles.status}>
              {t('claims:file.preparing')} · {Math.round(progress * 100)}%
            </p>
            <ProgressBar label={t('claims:file.preparing')} fraction={progress} />
          </>
        )}
      </div>
      {hasFailed && <IconButton icon={RotateCw} label={t('common:retry')} onClick={onRetry} />}
      <IconButton
        variant="plain"
        icon={X}
        label={t(hasFailed ? 'common:close' : 'common:cancel')}
        onClick={onClose}
      />
    </li>
  );
}
