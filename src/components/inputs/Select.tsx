import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { getControlStyle, InputFrame, type InputProps, type Option } from './InputFrame';
import { OptionRow } from './OptionRow';
import { OptionSheet } from './OptionSheet';

export interface SelectProps<Value> extends InputProps {
  options: readonly Option<Value>[];
  value: Value | null;
  /** `value` is null only when the user picks `emptyLabel`. */
  onChange(value: Value | null): void;
  placeholder?: string;
  /** Adds a first option that clears the value. */
  emptyLabel?: string;
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
}

export const MAX_UNSEARCHABLE_OPTION_COUNT = 8;
/** The fraction of the window's height below which a control opens its list upward. */
const MAX_DOWNWARD_POSITION = 0.55;

/** A short list drops down under the control. A searchable one opens in a sheet. */
export function Select<Value>({
  options,
  value,
  onChange,
  placeholder,
  emptyLabel,
  isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT,
  testID,
  ...frameProps
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const { label, error, disabled } = frameProps;
  const dropdownRef = useRef<IDropdownRef>({ open() {}, close() {} });
  const controlRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [opensUpward, setOpensUpward] = useState(false);
  // The dropdown writes to its items, so it gets copies.
  const items = useMemo<Option<Value | null>[]>(
    () => [
      ...(emptyLabel ? [{ value: null, label: emptyLabel }] : []),
      ...options.map((option) => ({ ...option })),
    ],
    [options, emptyLabel],
  );
  const selected = options.find((option) => option.value === value);
  const text = selected?.label ?? emptyLabel ?? placeholder ?? (disabled ? '' : t('form.choose'));

  function open() {
    Keyboard.dismiss();
    if (isSearchable) return setIsOpen(true);
    // By itself the dropdown opens downward with as little as 100 points of room.
    controlRef.current?.measureInWindow((_left, top) => {
      setOpensUpward(top > windowHeight * MAX_DOWNWARD_POSITION);
    });
    dropdownRef.current.open();
  }

  return (
    <InputFrame {...frameProps}>
      <View ref={controlRef} collapsable={false}>
        {!isSearchable && (
          // The dropdown's own trigger has no role or pressed state. It only anchors the list.
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Dropdown
              ref={dropdownRef}
              data={items}
              labelField="label"
              valueField="value"
              mode="auto"
              dropdownPosition={opensUpward ? 'top' : 'bottom'}
              inverted={false}
              autoScroll={false}
              activeColor={colors.highlight}
              placeholder=""
              selectedTextProps={{ style: styles.hidden }}
              renderRightIcon={() => null}
              style={styles.anchor}
              containerStyle={[
                styles.list,
                opensUpward ? { marginTop: insets.top } : { marginBottom: insets.bottom },
              ]}
              onFocus={() => setIsOpen(true)}
              onBlur={() => setIsOpen(false)}
              onChange={(item: Option<Value | null>) => onChange(item.value)}
              renderItem={(item: Option<Value | null>) => (
                <View
                  accessible
                  role="option"
                  aria-label={item.label}
                  aria-selected={item.value === value}
                >
                  <OptionRow option={item} isSelected={item.value === value} />
                </View>
              )}
            />
          </View>
        )}
        <Touchable
          role="combobox"
          accessibilityLabel={label}
          aria-valuetext={text}
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={open}
          testID={testID}
          style={[getControlStyle({ isFocused: isOpen, error, disabled }), styles.trigger]}
          isDimmedWhenDisabled={false}
        >
          <Text tone={!selected ? 'muted' : disabled ? 'secondary' : 'primary'} numberOfLines={2}>
            {text}
          </Text>
          {!disabled && <Icon name="chevron-down" />}
        </Touchable>
      </View>
      {isSearchable && isOpen && (
        <OptionSheet
          title={label}
          options={items}
          value={value}
          isSearchable
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  anchor: { flex: 1 },
  hidden: { display: 'none' },
  list: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.panel,
    backgroundColor: colors.elevated,
    overflow: 'hidden',
    // On Android the dropdown adds the status bar to a position that, edge to edge, includes it.
    top: -(StatusBar.currentHeight ?? 0),
  },
});
