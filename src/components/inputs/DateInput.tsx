import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isIsoDate } from '@/domain/dates';
import { insertDateSeparators, parseDate } from '@/domain/input';
import { useFormat } from '@/i18n';

import { IconButton } from '../basics/IconButton';
import { CalendarDialog } from './CalendarDialog';
import { TextInput, type TextInputProps } from './TextInput';

function toValue(text: string): string {
  return parseDate(text) ?? text;
}

/** `value` is YYYY-MM-DD, or the typed text while it is not a date. */
export function DateInput({ value, onChange, onBlur, ...props }: TextInputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // "01/02/20" is a date already, and must not be rewritten while its year is being typed.
  const [typedText, setTypedText] = useState<string | null>(null);

  function getText() {
    if (typedText !== null && toValue(typedText) === value) return typedText;
    return isIsoDate(value) ? format.numericDate(value) : value;
  }

  function changeText(text: string) {
    const separatedText = insertDateSeparators(text);
    setTypedText(separatedText);
    onChange(toValue(separatedText));
  }

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function pickDate(date: string) {
    setIsCalendarOpen(false);
    setTypedText(null);
    onChange(date);
  }

  return (
    <>
      <TextInput
        value={getText()}
        placeholder={props.disabled ? undefined : t('form.datePlaceholder')}
        inputMode="numeric"
        onChange={changeText}
        onBlur={() => {
          setTypedText(null);
          onBlur?.();
        }}
        trailing={
          !props.disabled && (
            <IconButton
              icon="calendar-blank-outline"
              tone="secondary"
              label={t('form.openCalendar')}
              onPress={openCalendar}
            />
          )
        }
        {...props}
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={props.label}
          date={isIsoDate(value) ? value : null}
          onPick={pickDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
