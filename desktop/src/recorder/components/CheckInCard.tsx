import { CloudOff, UserCheck } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCheckInUrl } from '@/core/checkIn';
import { formatDuration } from '@/i18n/formatDuration';

import { Card } from '../../ui/Card';
import { CodeLabel } from '../../ui/CodeLabel';
import { Spinner } from '../../ui/Spinner';
import { UserText } from '../../ui/UserText';
import { useObservable } from '../useObservable';
import styles from './CheckInCard.module.css';
import { useRecorder } from './RecorderContext';
import { useLocalTime } from './useLocalTime';

/** The margin that the QR code standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

export function CheckInCard(): ReactElement {
  const { t } = useTranslation('recorder');
  const { checkInCodes, connection, installation } = useRecorder();
  const current = useObservable(checkInCodes.current);
  const isConnected = useObservable(connection.isConnected);
  const { checkedInUsers } = useObservable(installation).workstation;
  const names = checkedInUsers.map(({ displayName }) => displayName).join(', ');

  return (
    <Card className={styles.card}>
      <h2 className={styles.title}>{t('checkIn.title')}</h2>
      {current ? (
        <QRCodeSVG
          value={formatCheckInUrl(current.code)}
          level="M"
          marginSize={QUIET_ZONE_SIZE}
          title={t('checkIn.qrCode')}
          className={styles.qrCode}
        />
      ) : (
        <div className={styles.placeholder}>
          {isConnected ? <Spinner size={28} /> : <CloudOff size={28} />}
        </div>
      )}
      <div className={styles.caption}>
        {current && (
          <>
            <p data-testid="check-in-code" className={styles.code}>
              <CodeLabel code={current.code.replace(/(.{4})(?=.)/g, '$1 ')} />
            </p>
            <Countdown renewsAt={current.renewsAt} />
          </>
        )}
        {!current && !isConnected && <p>{t('checkIn.offline')}</p>}
      </div>
      {isConnected && names && (
        <p className={styles.users}>
          <UserCheck size={16} />
          <UserText>{t('checkIn.users', { names, count: checkedInUsers.length })}</UserText>
        </p>
      )}
    </Card>
  );
}

function Countdown({ renewsAt }: { renewsAt: number }): ReactElement {
  const { t } = useTranslation('recorder');
  const remainingMs = renewsAt - useRecorder().clock.toServerTime(useLocalTime());
  return <p>{t('checkIn.renewal', { time: formatDuration(remainingMs / 1000) })}</p>;
}
