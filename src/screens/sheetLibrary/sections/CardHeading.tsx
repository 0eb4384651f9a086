import type { ReactNode } from 'react';

import { Row, Stack, Text } from '@/components';

interface CardHeadingProps {
  title: string;
  details?: readonly (string | undefined)[];
  /** Tags and a menu. */
  children?: ReactNode;
}

export function CardHeading({ title, details = [], children }: CardHeadingProps) {
  return (
    <Row gap="sm">
      <Stack gap="none" fill>
        <Text variant="strong">{title}</Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="detail" tone="muted">
            {detail}
          </Text>
        ))}
      </Stack>
      {children}
    </Row>
  );
}
