import { useTranslation } from 'react-i18next';

import { Banner, Form, MissingRecordScreen, Screen, ScrollContent, showToast } from '@/components';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import { pickRules } from '@/domain/input';
import { useConfirmSiren } from '@/hooks/useConfirmSiren';
import { useForm } from '@/hooks/useForm';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord } from '@/sync';

import { useDeleteParty } from './hooks/useDeleteParty';
import { PartyFields } from './sections/PartyFields';

const RULES = pickRules('obligatedParty', [
  'name',
  'siren',
  'registryAccountId',
  'pricePerMWhc',
  'precarityPricePerMWhc',
  'incentivePricePerMWhc',
]);

export function ObligatedPartyFormScreen({ route }: ScreenProps<'ObligatedPartyForm'>) {
  const { t } = useTranslation(['obligatedParties', 'common']);
  const { isAdmin } = usePermissions();
  const confirmSiren = useConfirmSiren();
  const saveParty = useSaveRecord('obligatedParty');
  const deleteParty = useDeleteParty();
  const partyId = route.params?.obligatedPartyId;
  const party = useRecord('obligatedParty', partyId);
  const isMissing = partyId !== undefined && !party;

  const form = useForm({
    rules: RULES,
    initialValues: party,
    async onSubmit(values, changes) {
      if (!(await confirmSiren(changes.siren))) return;
      await saveParty(partyId, values, changes);
      showToast(party ? t('common:saved') : t('created', { name: values.name }));
      leave();
    },
  });
  const leave = useUnsavedChangesGuard(form.isDirty && !isMissing);

  async function requestDeletion() {
    if (party && (await deleteParty(party))) leave();
  }

  if (isMissing) return <MissingRecordScreen title={t('party')} />;
  return (
    <Screen
      title={party?.name ?? t('create')}
      subtitle={party && t('party')}
      menuActions={
        party && isAdmin
          ? [
              {
                label: t('delete'),
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: requestDeletion,
              },
            ]
          : []
      }
      submitAction={isAdmin ? { onPress: form.submit, isLoading: form.isSubmitting } : undefined}
    >
      <ScrollContent width="medium">
        {party && <RefusedEditBanner entity="obligatedParty" id={party.id} />}
        {!isAdmin && <Banner message={t('adminOnly')} />}
        <Form form={form} disabled={!isAdmin}>
          <PartyFields />
        </Form>
      </ScrollContent>
    </Screen>
  );
}
