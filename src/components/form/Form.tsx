import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormState } from '@/hooks/useForm';

import { Banner } from '../surfaces/Banner';

interface FormProps {
  form: FormState;
  disabled?: boolean;
  children: ReactNode;
}

const FormContext = createContext<Omit<FormProps, 'children'> | null>(null);

/** Connects the fields below it to `form`. It adds no layout of its own. */
export function Form({ form, disabled, children }: FormProps) {
  const { t } = useTranslation();
  return (
    <FormContext.Provider value={{ form, disabled }}>
      {!!form.submitError && (
        <Banner tone="error" title={t('form.notSaved')} message={form.submitError} />
      )}
      {children}
    </FormContext.Provider>
  );
}

export function useFormContext() {
  const context = useContext(FormContext);
  if (!context) throw new Error('A form field was rendered outside <Form>');
  return context;
}
