import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Stack, Text, Touchable } from '@/components';
import { spacing } from '@/theme';

const APPEARANCES = {
  pass: { icon: 'check-circle', tone: 'success' },
  fail: { icon: 'close-circle', tone: 'error' },
  warning: { icon: 'alert', tone: 'warning' },
} as const;

export interface CheckLink {
  label: string;
  onPress(): void;
}

interface CheckRowProps {
  outcome: keyof typeof APPEARANCES;
  title: string;
  reason?: string;
  link?: CheckLink;
}

/** One criterion or warning of the Eligibility panel. */
export function CheckRow({ outcome, title, reason, link }: CheckRowProps) {
  const { t } = useTranslation('operations');
  const { icon, tone } = APPEARANCES[outcome];
  const label = t('text.labelled', { label: t(`eligibility.${outcome}`), value: title });

  return (
    <View testID={`check-${outcome}`}>
      <Row gap="sm" align="flex-start" accessible aria-label={[label, reason].join(' ').trim()}>
        <Icon name={icon} size={20} tone={tone} />
        <Stack gap="xs" fill>
          <Text
            variant={outcome === 'fail' ? 'label' : 'detail'}
            tone={outcome === 'pass' ? 'secondary' : 'primary'}
          >
            {title}
          </Text>
          {!!reason && (
            <Text variant="detail" tone="muted">
              {reason}
            </Text>
          )}
        </Stack>
      </Row>
      {link && (
        <Touchable accessibilityLabel={link.label} onPress={link.onPress} style={styles.link}>
          <Text variant="label" tone="accent">
            {link.label}
          </Text>
          <Icon name="chevron-right" size={18} tone="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    marginLeft: spacing.xl + spacing.sm,
    marginVertical: -spacing.sm,
  },
});
