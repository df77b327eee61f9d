import { type ReactNode, useState } from 'react';

import type { FormRowProps } from '@/shared/components/FormRow';
import { MinutesRow } from '@/shared/components/MinutesRow';
import type { IntegerRange } from '@/shared/model/fieldSchemas';
import { formatMinutesError, parseMinutes } from '@/shared/utils/minutesInput';

import { useSettingState } from '../hooks/useSettingState';

interface MinutesSettingRowProps extends FormRowProps {
  name: 'defaultMinutes' | 'breakMinutes' | 'reminderDelayMinutes';
  range: IntegerRange;
}

export function MinutesSettingRow({ name, range, icon, label }: MinutesSettingRowProps): ReactNode {
  const [minutes, setMinutes] = useSettingState(name);
  const [typedText, setTypedText] = useState<string>();
  const [minutesAtFocus, setMinutesAtFocus] = useState(minutes);
  const text = typedText ?? String(minutes);

  function handleChangeText(newText: string): void {
    setTypedText(newText);
    // Typing 45 passes through 4, which must not stay in effect once 45 turns out to be invalid.
    setMinutes(parseMinutes(newText, range) ?? minutesAtFocus);
  }

  function handleFocusChange(): void {
    setMinutesAtFocus(minutes);
    setTypedText(undefined);
  }

  return (
    <MinutesRow
      icon={icon}
      label={label}
      text={text}
      range={range}
      error={parseMinutes(text, range) === null ? formatMinutesError(range) : undefined}
      onChangeText={handleChangeText}
      onFocusChange={handleFocusChange}
    />
  );
}
