import { Icon } from '../basics/Icon';
import { Row } from '../layout/Stack';
import { InputFrame, type InputProps, type Option } from './InputFrame';
import { Pill } from './Pill';

export interface PillGroupProps<Value> extends InputProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function PillGroup<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: PillGroupProps<Value>) {
  return (
    <InputFrame {...frameProps}>
      <Row role="radiogroup" aria-label={frameProps.label} testID={frameProps.testID} gap="sm" wrap>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            isSelected={option.value === value}
            leading={option.value === value && <Icon name="check" size={16} tone="accent" />}
            disabled={frameProps.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </InputFrame>
  );
}
