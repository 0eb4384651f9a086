import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import type { FormState } from '@/hooks/useForm';

import { Button } from '../basics/Button';
import { BottomSheet } from '../overlays/Dialog';
import type { PanelProps } from '../overlays/Panel';
import { Form } from './Form';

interface FormDialogProps extends Pick<PanelProps, 'title' | 'onClose' | 'width'> {
  form: FormState;
  submitLabel?: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A form in a dialog. The form's `onSubmit` closes it. */
export function FormDialog({
  form,
  submitLabel,
  isDestructive,
  onClose,
  children,
  ...props
}: FormDialogProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      {...props}
      onClose={requestClose}
      actions={
        <>
          <Button variant="secondary" label={t('actions.cancel')} onPress={requestClose} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('actions.save')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Form form={form}>{children}</Form>
    </BottomSheet>
  );
}
