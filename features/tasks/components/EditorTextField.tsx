import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { CardTextField } from '@/shared/components/CardTextField';
import { FieldError } from '@/shared/components/FieldError';
import { SectionTitle } from '@/shared/components/SectionTitle';
import type { TextFieldProps } from '@/shared/components/TextField';
import { SPACING } from '@/shared/constants/tokens';
import { countCharacters } from '@/shared/utils/text';

/** The counter appears once the text reaches this fraction of its limit. */
const COUNTER_THRESHOLD = 0.8;

interface EditorTextFieldProps extends TextFieldProps {
  label: string;
  value: string;
  /** Longer text is kept and reported as an error. `maxLength` would cut pasted text silently. */
  characterLimit: number;
  error: string | undefined;
}

export function EditorTextField({
  label,
  characterLimit,
  error,
  style,
  ...fieldProps
}: EditorTextFieldProps): ReactNode {
  const characterCount = countCharacters(fieldProps.value);
  return (
    <View>
      <View style={styles.header}>
        <SectionTitle title={label} />
        {characterCount >= characterLimit * COUNTER_THRESHOLD && (
          <AppText
            size="caption"
            color={characterCount > characterLimit ? 'destructive' : 'secondaryText'}
            isTabular
          >
            {`${characterCount}/${characterLimit}`}
          </AppText>
        )}
      </View>
      <CardTextField
        aria-label={label}
        multiline
        hasError={error !== undefined}
        style={[styles.field, style]}
        {...fieldProps}
      />
      {error && <FieldError message={error} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
  field: { paddingTop: SPACING.lg, paddingBottom: SPACING.lg, textAlignVertical: 'top' },
  error: { padding: SPACING.xs },
});
