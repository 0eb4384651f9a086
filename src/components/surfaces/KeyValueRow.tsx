import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme';

import { Text } from '../basics/Text';
import { Row } from '../layout/Stack';

interface KeyValueRowProps {
  label: string;
  value: ReactNode;
  isStrong?: boolean;
  tone?: Tone;
  testID?: string;
}

export function KeyValueRow({ label, value, isStrong = false, tone, testID }: KeyValueRowProps) {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <Row gap="lg" justify="space-between" align={isText ? 'baseline' : 'center'} testID={testID}>
      <Text variant={isStrong ? 'label' : 'detail'} tone={isStrong ? 'primary' : 'muted'}>
        {label}
      </Text>
      {isText ? (
        <Text
          variant={isStrong ? 'heading' : 'label'}
          tone={tone}
          align="right"
          selectable
          style={styles.value}
        >
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Yoga shrinks text below its longest word, which would split an amount. The label wraps instead.
  value: { flexShrink: 0, maxWidth: '62%' },
});
