import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, Icon, Row, Text, Touchable } from '@/components';
import { colors, radii, spacing } from '@/theme';

import { VersionList, VersionTitle, type VersionListProps } from './VersionList';

interface VersionPickerProps extends VersionListProps {
  onGenerate: (() => void) | undefined;
  isGenerating: boolean;
}

/** The list of versions for a narrow screen, where the preview needs all the width. */
export function VersionPicker({
  versions,
  selectedId,
  onSelect,
  onGenerate,
  isGenerating,
}: VersionPickerProps) {
  const { t } = useTranslation('proposal');
  const [isOpen, setIsOpen] = useState(false);
  const selected = versions.find(({ id }) => id === selectedId);

  function selectVersion(proposalId: string) {
    setIsOpen(false);
    onSelect(proposalId);
  }

  return (
    <Row gap="sm" style={styles.bar}>
      <Touchable
        accessibilityHint={t('chooseVersion')}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <View style={styles.title}>
          {selected ? (
            <VersionTitle proposal={selected} />
          ) : (
            <Text variant="strong">{t('versions')}</Text>
          )}
        </View>
        <Icon name="chevron-down" tone="accent" size={24} />
      </Touchable>
      {onGenerate && (
        <Button
          label={t('generate')}
          variant="text"
          onPress={onGenerate}
          isLoading={isGenerating}
        />
      )}
      {isOpen && (
        <BottomSheet title={t('versions')} onClose={() => setIsOpen(false)}>
          <VersionList versions={versions} selectedId={selectedId} onSelect={selectVersion} />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
  trigger: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.panel,
  },
  title: { flexShrink: 1 },
});
