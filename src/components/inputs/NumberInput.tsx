import { useTranslation } from 'react-i18next';

import { IconButton } from '../basics/IconButton';
import { TextInput, type TextInputProps } from './TextInput';

export interface NumberInputProps extends TextInputProps {
  isInteger?: boolean;
  /** Adds a sign button, because the iOS number keypads have no minus key. */
  allowsNegative?: boolean;
}

/** Holds the text as typed. `parseDecimal` or a number rule reads it. */
export function NumberInput({ isInteger, allowsNegative, ...props }: NumberInputProps) {
  const { t } = useTranslation();
  const { value, onChange, disabled } = props;
  const toggleSign = () => onChange(value.startsWith('-') ? value.slice(1) : `-${value}`);

  return (
    <TextInput
      inputMode={isInteger ? 'numeric' : 'decimal'}
      trailing={
        allowsNegative &&
        !disabled && (
          <IconButton
            icon="plus-minus-variant"
            tone="accent"
            label={t('form.toggleSign')}
            onPress={toggleSign}
          />
        )
      }
      {...props}
    />
  );
}
