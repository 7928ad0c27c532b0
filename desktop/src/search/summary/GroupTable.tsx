import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Summary } from '@/api/types';
import { listFigures } from '@/i18n/listFigures';

import { Card } from '../../ui/Card';
import { UserText } from '../../ui/UserText';
import styles from './SummaryView.module.css';

interface GroupTableProps {
  title: string;
  groups: Summary['packers'];
  onSelect: (id: string) => void;
}

export function GroupTable({ title, groups, onSelect }: GroupTableProps): ReactElement | null {
  const { t } = useTranslation('summary');
  if (!groups[0]) return null;
  return (
    <Card className={styles.tableCard}>
      <table aria-label={title} className={styles.table}>
        <thead>
          <tr>
            <th scope="col">{title}</th>
            {listFigures(groups[0]).map(({ name }) => (
              <th key={name} scope="col">
                {t(`shortFigures.${name}`)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {groups.map(({ id, name, ...figures }) => (
            <tr key={id}>
              <th scope="row">
                {id && name ? (
                  <button type="button" onClick={() => onSelect(id)}>
                    <UserText>{name}</UserText>
                  </button>
                ) : (
                  t('groups.desktopScans')
                )}
              </th>
              {listFigures(figures).map((figure) => (
                <td key={figure.name}>{figure.value}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
