import type { ReactNode } from 'react';

import { AppPressable } from '@/shared/components/AppPressable';
import { FormRow, type FormRowProps } from '@/shared/components/FormRow';

interface ButtonRowProps extends FormRowProps {
  /** The row is disabled while this is undefined. */
  onPress: (() => void) | undefined;
}

export function ButtonRow({ onPress, ...rowProps }: ButtonRowProps): ReactNode {
  return (
    <AppPressable isRow disabled={!onPress} onPress={onPress}>
      <FormRow {...rowProps} />
    </AppPressable>
  );
}
