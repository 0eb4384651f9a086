import type { ReactNode } from 'react';

import { Grid, Row, Stack, Text } from '@/components';

interface PropertyGroupProps {
  title: string;
  /** A figure beside the title. */
  summary?: ReactNode;
  children: ReactNode;
}

export function PropertyGroup({ title, summary, children }: PropertyGroupProps) {
  return (
    <Stack gap="md">
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="overline" tone="accent" role="heading">
          {title}
        </Text>
        {summary}
      </Row>
      {children}
    </Stack>
  );
}

/** One column in the side pane and on a phone, two in the sheet of a tablet. */
export function PropertyGroups({ children }: { children: ReactNode }) {
  return (
    <Grid minColumnWidth={300} maxColumnCount={2} gap="xxl">
      {children}
    </Grid>
  );
}
