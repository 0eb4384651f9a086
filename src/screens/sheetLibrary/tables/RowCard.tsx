import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionMenu, Card, Divider, type MenuAction } from '@/components';

import { CardHeading } from '../sections/CardHeading';
import { OriginTag, type Origin } from '../sections/OriginTag';

interface RowCardProps {
  title: string;
  details?: readonly (string | undefined)[];
  origin: Origin;
  removalAction: MenuAction | undefined;
  copyLabel: string;
  onEdit(isCopy: boolean): void;
  children: ReactNode;
}

/** A row of the income or grant table, which can be edited or copied. */
export function RowCard({
  title,
  details,
  origin,
  removalAction,
  copyLabel,
  onEdit,
  children,
}: RowCardProps) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const actions: MenuAction[] = [
    { label: t('common:actions.edit'), icon: 'pencil-outline', onPress: () => onEdit(false) },
    { label: copyLabel, icon: 'content-copy', onPress: () => onEdit(true) },
  ];
  return (
    <Card style={styles.card} testID="table-row">
      <CardHeading title={title} details={details}>
        <OriginTag origin={origin} />
        <ActionMenu
          label={t('tables.rowActions', { row: title })}
          title={title}
          actions={removalAction ? [...actions, removalAction] : actions}
        />
      </CardHeading>
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
