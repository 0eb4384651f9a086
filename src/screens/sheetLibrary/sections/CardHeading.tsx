import type { ReactNode } from 'react';

import { Row, Stack, Text } from '@/components';

interface CardHeadingProps {
  title: string;
  details?: readonly (string | undefined)[];
  /** Tags and a menu. */
  children?: ReactNode;
}

export function CardHeading({ title, details = [], children }: CardHeadingProps) {
  const lines = details.filter(Boolean);
  return (
    <Row gap="sm" align={lines.length > 1 ? 'flex-start' : 'center'}>
      <Stack gap="xs" fill>
        <Text variant="strong">{title}</Text>
        {lines.map((detail) => (
          <Text key={detail} variant="detail" tone="muted">
            {detail}
          </Text>
        ))}
      </Stack>
      {children}
    </Row>
  );
}
