import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';

import { Card } from './Card';
import { Icon, type IconProps } from './Icon';
import { ROW_TEXT_INSET } from './RowSeparator';
import { TextField, type TextFieldProps } from './TextField';

interface CardTextFieldProps extends Omit<TextFieldProps, 'onFocusChange'> {
  icon?: IconProps['icon'];
  trailingButton?: ReactNode;
  hasError?: boolean;
}

/** A text field on a card, outlined while it has focus or an error. */
export function CardTextField({
  icon,
  trailingButton,
  hasError = false,
  style,
  ...fieldProps
}: CardTextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.surface;
  return (
    <Card style={[styles.card, { borderColor: hasError ? colors.destructive : focusColor }]}>
      <TextField
        onFocusChange={setIsFocused}
        style={[styles.field, icon && styles.fieldAfterIcon, style]}
        {...fieldProps}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color="accent" />
        </View>
      )}
      {trailingButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: OUTLINE_WIDTH },
  field: { flex: 1, minWidth: 0, minHeight: 52, paddingHorizontal: SPACING.lg - OUTLINE_WIDTH },
  fieldAfterIcon: { paddingLeft: ROW_TEXT_INSET - SPACING.sm },
  icon: { position: 'absolute', left: SPACING.lg - OUTLINE_WIDTH, pointerEvents: 'none' },
});
