import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { FormRow, type FormRowProps } from '@/shared/components/FormRow';
import { useColors } from '@/shared/hooks/useColors';

import { useSettingState } from '../hooks/useSettingState';

interface SwitchSettingRowProps extends FormRowProps {
  name: 'clock24h' | 'keepDrawing' | 'reminderEnabled' | 'shakeEnabled';
  /** Shows the switch as off, whatever the setting is. */
  isUnavailable?: boolean;
}

/** The whole row is the control. The switch only displays its state. */
export function SwitchSettingRow({
  name,
  icon,
  label,
  isUnavailable = false,
}: SwitchSettingRowProps): ReactNode {
  const colors = useColors();
  const [value, setValue] = useSettingState(name);
  const isOn = value && !isUnavailable;
  return (
    <AppPressable
      isRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isUnavailable}
      onPress={() => setValue(!value)}
    >
      <FormRow icon={icon} label={label}>
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.accent, false: colors.controlBorder }}
            thumbColor={colors.switchThumb}
          />
        </View>
      </FormRow>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
