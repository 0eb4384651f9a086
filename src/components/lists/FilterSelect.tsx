import { useMemo, useState } from 'react';

import { Icon, type IconName } from '../basics/Icon';
import type { Option } from '../inputs/InputFrame';
import { OptionSheet } from '../inputs/OptionSheet';
import { Pill } from '../inputs/Pill';
import { MAX_UNSEARCHABLE_OPTION_COUNT } from '../inputs/Select';

interface FilterSelectProps<Value> {
  label: string;
  /** The option that removes the filter. */
  allLabel: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A filter chip that opens the list of its options. */
export function FilterSelect<Value>({
  label,
  allLabel,
  icon,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const items = useMemo<Option<Value | null>[]>(
    () => [{ value: null, label: allLabel }, ...options],
    [allLabel, options],
  );
  const selected = options.find((option) => option.value === value);
  const tone = selected ? 'accent' : 'secondary';

  return (
    <>
      <Pill
        role="combobox"
        label={selected?.label ?? label}
        accessibilityLabel={label}
        aria-valuetext={selected?.label ?? allLabel}
        aria-expanded={isOpen}
        isSelected={selected !== undefined}
        leading={icon && <Icon name={icon} size={18} tone={tone} />}
        trailing={<Icon name="chevron-down" size={18} tone={tone} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={items}
          value={value}
          isSearchable={options.length > MAX_UNSEARCHABLE_OPTION_COUNT}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
