import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Form, Screen, ScrollContent } from '@/components';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import type { FormState } from '@/hooks/useForm';
import { useOrganisation, usePermissions } from '@/sync';

interface AdminFormScreenProps {
  title: string;
  form: FormState;
  /** What members other than admins see instead of the fields. */
  summary: ReactNode;
  children: ReactNode;
}

export function AdminFormScreen({ title, form, summary, children }: AdminFormScreenProps) {
  const { t } = useTranslation('settings');
  const { id } = useOrganisation();
  const { isAdmin } = usePermissions();

  return (
    <Screen
      title={title}
      submitAction={isAdmin && { isLoading: form.isSubmitting, onPress: form.submit }}
    >
      <ScrollContent width={isAdmin ? 'medium' : 'narrow'}>
        <RefusedEditBanner entity="organisation" id={id} />
        {isAdmin ? (
          <Form form={form}>{children}</Form>
        ) : (
          <>
            <Banner icon="lock-outline" message={t('adminOnly')} />
            {summary}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
