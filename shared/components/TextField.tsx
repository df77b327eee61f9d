import { type ReactNode, useEffect, useId } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, MAX_FONT_SCALE, TEXT_SIZES } from '@/shared/constants/typography';
import { useColors } from '@/shared/hooks/useColors';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { useTransientSelector } from '@/shared/store/storeHooks';
import type { TransientStore } from '@/shared/store/transientStore';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  onFocusChange?: (isFocused: boolean) => void;
}

function clearFocusedField(transientStore: TransientStore, fieldId: string): void {
  if (transientStore.getState().focusedFieldId === fieldId) {
    transientStore.setState({ focusedFieldId: null });
  }
}

/** An unframed text input that records its focus in the transient store. */
export function TextField({ style, onFocusChange, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const { transientStore } = useRuntime();
  const fieldId = useId();
  const isFocused = useTransientSelector((state) => state.focusedFieldId === fieldId);

  // A field that is unmounted while focused receives no blur event.
  useEffect(() => () => clearFocusedField(transientStore, fieldId), [transientStore, fieldId]);

  // Android's back button hides the keyboard but leaves the field focused.
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <TextInput
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.field, { color: colors.text }, style]}
      onFocus={() => {
        transientStore.setState({ focusedFieldId: fieldId });
        onFocusChange?.(true);
      }}
      onBlur={() => {
        clearFocusedField(transientStore, fieldId);
        onFocusChange?.(false);
      }}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { fontFamily: FONTS.regular, fontSize: TEXT_SIZES.body.fontSize, padding: 0 },
});
