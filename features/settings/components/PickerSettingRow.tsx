import { Picker } from '@react-native-picker/picker';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { FormRow, type FormRowProps } from '@/shared/components/FormRow';
import { Icon } from '@/shared/components/Icon';
import { SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import type { Settings } from '@/shared/model/settings';

import { useSettingState } from '../hooks/useSettingState';

type PickerSettingName = 'theme' | 'soundId' | 'shakeSensitivity';

interface PickerSettingRowProps<Name extends PickerSettingName> extends FormRowProps {
  name: Name;
  optionLabels: Record<Settings[Name], string>;
  onChanged?: () => void;
}

/** On iOS the picker is a wheel that expands under the row. Android opens it as a dialog. */
export function PickerSettingRow<Name extends PickerSettingName>({
  name,
  icon,
  label,
  optionLabels,
  onChanged,
}: PickerSettingRowProps<Name>): ReactNode {
  const colors = useColors();
  const [value, setValue] = useSettingState(name);
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerRef = useRef<Picker<Settings[Name]>>(null);
  const isWheel = Platform.OS === 'ios';

  function handleValueChange(newValue: Settings[Name]): void {
    if (newValue === value) return;
    setValue(newValue);
    onChanged?.();
  }

  return (
    <View>
      <AppPressable
        isRow
        aria-label={label}
        aria-valuetext={optionLabels[value]}
        aria-expanded={isWheel ? isExpanded : undefined}
        onPress={() => (isWheel ? setIsExpanded(!isExpanded) : pickerRef.current?.focus())}
      >
        <FormRow icon={icon} label={label}>
          <View style={styles.value}>
            <AppText color={isExpanded ? 'accent' : 'secondaryText'}>{optionLabels[value]}</AppText>
            <Icon icon={ChevronsUpDown} size="small" color="secondaryText" />
          </View>
        </FormRow>
      </AppPressable>
      {(isExpanded || !isWheel) && (
        <Picker
          ref={pickerRef}
          testID={`${name}-picker`}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={handleValueChange}
          itemStyle={{ color: colors.text }}
          style={!isWheel && styles.invisiblePicker}
        >
          {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
            <Picker.Item key={option} value={option} label={optionLabel} />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // It covers the row and takes its taps. TalkBack skips it, and reaches it through the row.
  invisiblePicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
