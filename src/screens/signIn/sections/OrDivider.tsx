import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider, Row, Text } from '@/components';

export function OrDivider() {
  const { t } = useTranslation('signIn');
  return (
    <Row>
      <Divider style={styles.line} />
      <Text variant="detail" tone="muted">
        {t('or')}
      </Text>
      <Divider style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 } });
