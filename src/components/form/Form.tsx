import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormState } from '@/hooks/useForm';

import { ScrollToViewContext } from '../layout/useScrollToView';
import { Banner } from '../surfaces/Banner';

interface FormProps {
  form: FormState;
  disabled?: boolean;
  children: ReactNode;
}

const FormContext = createContext<Omit<FormProps, 'children'> | null>(null);

/** Scrolls itself into view, since the user submits from the end of the form. */
function SubmitErrorBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current) scrollToView(viewRef.current);
  }, [scrollToView]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Banner tone="error" title={t('form.notSaved')} message={message} />
    </View>
  );
}

/** Connects the fields below it to `form`. It adds no layout of its own. */
export function Form({ form, disabled, children }: FormProps) {
  return (
    <FormContext.Provider value={{ form, disabled }}>
      {!!form.submitError && <SubmitErrorBanner message={form.submitError} />}
      {children}
    </FormContext.Provider>
  );
}

export function useFormContext() {
  const context = useContext(FormContext);
  if (!context) throw new Error('A form field was rendered outside <Form>');
  return context;
}
