import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, PillGroup, Row, Section } from '@/components';
import { useLanguagePreference } from '@/i18n';
import { usePermissions, useSyncEngine } from '@/sync';
import { spacing } from '@/theme';

import { useSignOut } from '../hooks/useSignOut';
import { DetailRow } from './DetailRow';
import { MemberAvatar } from './MemberAvatar';
import { RoleTag } from './RoleTag';
import { RowGroup } from './RowGroup';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const { email } = useSyncEngine().account;
  const { role } = usePermissions();
  const { preference, setPreference } = useLanguagePreference();
  const navigation = useNavigation();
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
        <DetailRow leading={<MemberAvatar email={email} />} title={email}>
          <Row>
            <RoleTag role={role} />
          </Row>
        </DetailRow>
        <View style={styles.row}>
          <PillGroup
            label={t('language.label')}
            hint={t('language.hint')}
            options={languageOptions}
            value={preference}
            onChange={setPreference}
          />
        </View>
        <ListRow
          icon="fingerprint"
          title={t('account.title')}
          onPress={() => navigation.navigate('AccountSettings')}
        />
        <ListRow
          icon="logout"
          iconTone="secondary"
          title={t('signOut.action')}
          onPress={() => void signOut()}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
