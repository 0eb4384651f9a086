import { Grid, MetricCard } from '@/components';
import type { ReadyStudy } from '@/domain/solar';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { useKeyFigures } from '../hooks/useKeyFigures';

/** On a phone the icons give their room to the labels. */
export function KeyFigures({ study }: { study: ReadyStudy }) {
  const figures = useKeyFigures(study);
  const { isPhone } = useBreakpoint();
  return (
    <Grid minColumnWidth={isPhone ? 150 : 180} maxColumnCount={3} gap="md">
      {Object.entries(figures).map(([name, { icon, ...figure }]) => (
        <MetricCard
          key={name}
          testID={`simulation-${name}`}
          icon={isPhone ? undefined : icon}
          {...figure}
        />
      ))}
    </Grid>
  );
}
