import { Row, Stack, Text } from '@/components';

export function BulletList({ items }: { items: readonly string[] }) {
  return (
    <Stack gap="xs">
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start">
          <Text variant="detail" tone="muted" aria-hidden>
            •
          </Text>
          <Stack fill>
            <Text variant="detail" tone="secondary">
              {item}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
