import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, textColors } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { InputFrame, type InputProps } from './InputFrame';

export interface ToggleProps extends InputProps {
  /** Null, for a field that was never set, shows as off. */
  value: boolean | null;
  onChange(value: boolean): void;
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The whole row is the control, so that its label can be tapped too. */
function ToggleRow({ role, leading, trailing, value, onChange, hint, ...props }: ToggleRowProps) {
  return (
    <InputFrame label={props.label} error={props.error} isLabelHidden>
      <Touchable
        role={role}
        accessibilityLabel={props.label}
        accessibilityHint={hint}
        aria-checked={value === true}
        disabled={props.disabled}
        testID={props.testID}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {leading}
        {!props.isLabelHidden && (
          <View style={styles.texts}>
            <Text variant={role === 'switch' ? 'label' : 'body'}>{props.label}</Text>
            {!!hint && (
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            )}
          </View>
        )}
        {trailing}
      </Touchable>
    </InputFrame>
  );
}

export function SwitchRow(props: ToggleProps) {
  const track = (
    <View style={[styles.track, props.value && styles.activeTrack]}>
      <View style={[styles.thumb, props.value && styles.activeThumb]} />
    </View>
  );
  return <ToggleRow role="switch" trailing={track} {...props} />;
}

/** The box alone, for a row or a card that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={isChecked ? colors.accent : textColors.muted}
    />
  );
}

export function Checkbox(props: ToggleProps) {
  return (
    <ToggleRow
      role="checkbox"
      leading={<CheckMark isChecked={props.value === true} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  track: {
    width: 50,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: textColors.muted },
  activeThumb: { backgroundColor: colors.white },
});
