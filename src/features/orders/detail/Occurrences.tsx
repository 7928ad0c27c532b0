import { useRouter } from 'expo-router';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScanDetail } from '@/api/types';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { Banner } from '@/ui/Banner';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { spacing } from '@/ui/tokens';

import { OrderThumbnail } from '../OrderThumbnail';
import { StatusBadge } from '../StatusBadge';
import { groupOccurrences } from './groupOccurrences';

/** Links to the other scans of the same code. */
export function Occurrences({ scan }: { scan: ScanDetail }): ReactElement {
  const { t } = useTranslation(['orders', 'domain']);
  const router = useRouter();
  const { formatDayTime } = useDateFormatter();

  return (
    <>
      {scan.isPackingMissing && <Banner icon={PackageX} message={t('detail.packingMissing')} />}
      {groupOccurrences(scan).map(({ name, scans }) => (
        <Section key={name} title={t(`occurrences.${name}`)}>
          <RowGroup>
            {scans.map((occurrence) => {
              const time = formatDayTime(occurrence.createdAt);
              const isOtherType = name === 'otherTypes';
              return (
                <Row
                  key={occurrence.id}
                  leading={<OrderThumbnail order={occurrence} />}
                  title={isOtherType ? t(`domain:commandTypes.${occurrence.commandType}`) : time}
                  subtitle={
                    isOtherType
                      ? `${time} · ${occurrence.workstationName}`
                      : occurrence.workstationName
                  }
                  onPress={() => router.push(`/order/${occurrence.id}`)}
                >
                  <View style={styles.status}>
                    <StatusBadge order={occurrence} />
                  </View>
                </Row>
              );
            })}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', paddingTop: spacing.xs } });
