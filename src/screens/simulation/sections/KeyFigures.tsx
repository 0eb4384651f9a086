import { Grid, MetricCard } from '@/components';
import type { ReadyStudy } from '@/domain/solar';

import { useKeyFigures } from '../hooks/useKeyFigures';

export function KeyFigures({ study }: { study: ReadyStudy }) {
  const figures = useKeyFigures(study);
  return (
    <Grid minColumnWidth={160} maxColumnCount={3} gap="md">
      {Object.entries(figures).map(([name, figure]) => (
        <MetricCard key={name} testID={`simulation-${name}`} {...figure} />
      ))}
    </Grid>
  );
}
