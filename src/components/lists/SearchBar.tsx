import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { getControlStyle } from '../inputs/InputFrame';
import { themedInputProps } from '../inputs/TextInput';

interface SearchBarProps {
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  placeholder: string;
}

export function SearchBar({ value, onChangeText, onFocus, placeholder }: SearchBarProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[getControlStyle({ isFocused }), styles.bar]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        {...themedInputProps}
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
  },
});
