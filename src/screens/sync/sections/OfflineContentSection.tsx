import { useTranslation } from 'react-i18next';

import { Grid, MetricCard, Section, type IconName } from '@/components';
import { useFormat } from '@/i18n';
import { useRecords } from '@/sync';

interface RecordCountProps {
  entity: 'project' | 'operation' | 'batch' | 'proposal';
  icon: IconName;
}

function RecordCount({ entity, icon }: RecordCountProps) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { length } = useRecords(entity);
  return <MetricCard icon={icon} label={t(`device.${entity}`)} value={format.number(length)} />;
}

export function OfflineContentSection() {
  const { t } = useTranslation('sync');
  return (
    <Section title={t('device.title')} description={t('device.description')}>
      <Grid minColumnWidth={150}>
        <RecordCount entity="project" icon="home-outline" />
        <RecordCount entity="operation" icon="file-document-outline" />
        <RecordCount entity="batch" icon="package-variant-closed" />
        <RecordCount entity="proposal" icon="file-chart-outline" />
      </Grid>
    </Section>
  );
}
