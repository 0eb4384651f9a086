import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, IconBadge, Row, Stack, Text } from '@/components';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { useOrganisation, usePermissions } from '@/sync';
import { spacing } from '@/theme';

interface RailFooterProps {
  isCompact: boolean;
  onOpenSync(): void;
}

/** The sync state, and the organisation that the user works for. */
export function RailFooter({ isCompact, onOpenSync }: RailFooterProps) {
  const { t } = useTranslation();
  const { name } = useOrganisation();
  const { role } = usePermissions();

  return (
    <Stack gap="sm">
      <SyncIndicator isCompact={isCompact} onPress={onOpenSync} />
      <Divider />
      {isCompact ? (
        <Text variant="caption" tone="muted" align="center" numberOfLines={2}>
          {name}
        </Text>
      ) : (
        <Row style={styles.organisation}>
          <IconBadge name="domain" tone="secondary" size={36} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`role.${role}`)}
            </Text>
          </View>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  organisation: { padding: spacing.xs },
  texts: { flex: 1 },
});
