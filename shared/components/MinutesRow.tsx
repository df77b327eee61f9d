import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import type { IntegerRange } from '@/shared/model/fieldSchemas';
import { parseMinutes } from '@/shared/utils/minutesInput';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FormRow, type FormRowProps } from './FormRow';
import { IconButton } from './IconButton';
import { ROW_TEXT_INSET } from './RowSeparator';
import { TextField } from './TextField';

const NUMBER_WIDTH = 32;
const UNIT_WIDTH = 31;

interface MinutesRowProps extends FormRowProps {
  /** The number as typed, which may be invalid. */
  text: string;
  range: IntegerRange;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A form row with a stepper whose number can also be typed. */
export function MinutesRow({
  icon,
  label,
  text,
  range,
  error,
  onChangeText,
  onFocusChange,
}: MinutesRowProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowLayout();
  const minutes = parseMinutes(text, range);

  function addMinutes(step: number): void {
    const currentMinutes = minutes ?? (Number.parseInt(text, 10) || 0);
    onChangeText(String(clamp(currentMinutes + step, range.min, range.max)));
  }

  return (
    <View>
      <FormRow icon={icon} label={label}>
        <View style={styles.stepper}>
          <View style={[styles.background, { backgroundColor: colors.controlBackground }]} />
          <IconButton
            label={`Decrease ${label}`}
            icon={Minus}
            isRepeatable
            size="small"
            background={null}
            disabled={minutes === range.min}
            onPress={() => addMinutes(-1)}
          />
          <View style={styles.value}>
            <AppText aria-hidden style={styles.unit}>
              min
            </AppText>
            <TextField
              aria-label={`${label} in minutes`}
              value={text}
              onChangeText={onChangeText}
              onFocusChange={onFocusChange}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              style={[
                styles.field,
                {
                  width: (NUMBER_WIDTH + UNIT_WIDTH) * fontScale,
                  paddingRight: UNIT_WIDTH * fontScale,
                },
              ]}
            />
          </View>
          <IconButton
            label={`Increase ${label}`}
            icon={Plus}
            isRepeatable
            size="small"
            background={null}
            disabled={minutes === range.max}
            onPress={() => addMinutes(1)}
          />
        </View>
      </FormRow>
      {error && <FieldError message={error} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control,
  },
  value: { justifyContent: 'center', marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  // The field extends over the unit, so that a tap on either focuses it.
  unit: { position: 'absolute', right: 0 },
  field: { minHeight: MIN_TOUCH_SIZE, textAlign: 'right' },
  error: { marginLeft: ROW_TEXT_INSET, marginBottom: SPACING.sm },
});
