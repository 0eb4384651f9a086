import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconBadge, Row, Stack, Tag, Text, Touchable } from '@/components';
import type { AuditEvent } from '@/domain/audit/events';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n';
import { spacing } from '@/theme';

import type { ChangeDescriber } from '../hooks/useChangeDescriber';
import { FieldChangeList } from './FieldChangeList';

const ACTION_BADGES = {
  create: { name: 'plus', tone: 'success' },
  update: { name: 'pencil-outline', tone: 'info' },
  delete: { name: 'trash-can-outline', tone: 'error' },
} as const;

const BADGE_SIZE = 36;
const MAX_COLLAPSED_CHANGE_COUNT = 5;

interface AuditEventCardProps {
  event: AuditEvent;
  describer: ChangeDescriber;
  isExpanded: boolean;
  onToggle(): void;
}

export function AuditEventCard({ event, describer, isExpanded, onToggle }: AuditEventCardProps) {
  const { t } = useTranslation(['audit', 'auditRecords']);
  const format = useFormat();
  const { isWide } = useBreakpoint();
  const { entity, entityId, action, before, after } = event;
  const isSnapshot = action !== 'update';
  const subject = describer.getSubject(entity, entityId, {
    projectId: event.projectId,
    ...before,
    ...after,
  });
  const changes = describer.describeFields(entity, entityId, before, after);
  const collapsedChanges = isSnapshot ? [] : changes.slice(0, MAX_COLLAPSED_CHANGE_COUNT);
  const shownChanges = isExpanded ? changes : collapsedChanges;
  const hiddenCount = changes.length - collapsedChanges.length;
  const author = (
    <Text variant={isWide ? 'detail' : 'caption'} tone="muted">
      {event.userEmail ?? t('system')}
    </Text>
  );

  return (
    <Card testID="audit-event" style={styles.card}>
      <Row align="flex-start">
        <IconBadge size={BADGE_SIZE} {...ACTION_BADGES[action]} />
        <Stack gap="none" fill>
          <Row gap="sm" wrap>
            <Text variant="strong">{t(`auditRecords:entities.${entity}.${action}`)}</Text>
            {event.isSuperseded && (
              <Tag tone="warning" icon="swap-horizontal" label={t('superseded')} />
            )}
          </Row>
          {subject !== '' && (
            <Text variant="detail" tone="secondary">
              {subject}
            </Text>
          )}
          {!isWide && author}
        </Stack>
        <Stack gap="none" align="flex-end" style={styles.when}>
          <Text variant="label" tone="secondary">
            {format.time(event.at)}
          </Text>
          {isWide && author}
        </Stack>
      </Row>
      {changes.length > 0 && (
        <Stack gap="sm" style={isWide && styles.indented}>
          {shownChanges.length > 0 && (
            <FieldChangeList changes={shownChanges} isSnapshot={isSnapshot} />
          )}
          {event.isSuperseded && (
            <Text variant="caption" tone="warning">
              {t('supersededHint')}
            </Text>
          )}
          {hiddenCount > 0 && (
            <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
              <Text variant="label" tone="accent">
                {isExpanded
                  ? t('showLess')
                  : t(isSnapshot ? 'showDetails' : 'showMore', { count: hiddenCount })}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="accent" />
            </Touchable>
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  when: { maxWidth: '40%' },
  indented: { paddingLeft: BADGE_SIZE + spacing.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginVertical: -spacing.md,
  },
});
