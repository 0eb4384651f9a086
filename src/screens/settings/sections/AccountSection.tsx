import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, PillGroup, Row, Section, Stack, Text } from '@/components';
import { useLanguagePreference } from '@/i18n';
import { usePermissions, useSyncEngine } from '@/sync';
import { spacing } from '@/theme';

import { useSignOut } from '../hooks/useSignOut';
import { MemberAvatar } from './MemberAvatar';
import { RoleTag } from './RoleTag';
import { RowGroup } from './RowGroup';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const { email } = useSyncEngine().account;
  const { role } = usePermissions();
  const { preference, setPreference } = useLanguagePreference();
  const signOut = useSignOut();
  // A language is named in itself, so that it can be found from the other one.
  const languageOptions = [
    { value: 'device', label: t('language.device') },
    { value: 'fr', label: 'Français' },
    { value: 'en', label: 'English' },
  ] as const;

  return (
    <Section title={t('hub.accountSection')}>
      <RowGroup>
        <Row style={styles.row}>
          <MemberAvatar email={email} />
          <Stack gap="xs" align="flex-start" fill>
            <Text variant="strong">{email}</Text>
            <RoleTag role={role} />
          </Stack>
        </Row>
        <View style={styles.row}>
          <PillGroup
            label={t('language.label')}
            hint={t('language.hint')}
            options={languageOptions}
            value={preference}
            onChange={setPreference}
          />
        </View>
        <ListRow icon="logout" iconTone="secondary" title={t('signOut.action')} onPress={signOut} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
