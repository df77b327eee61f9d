import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';

import { FieldHint } from '@/shared/components/FieldHint';
import { useTimeSelector } from '@/shared/hooks/useTimeSelector';
import { useSetting } from '@/shared/store/storeHooks';
import { formatTimeOfDay } from '@/shared/utils/timeFormat';

import type { QuickAddCommand } from '../utils/parseQuickAdd';

function describeCommand(command: QuickAddCommand, now: Date, clock24h: boolean): string {
  switch (command.type) {
    case 'empty':
      return '';
    case 'invalid':
      return command.message;
    case 'task':
      return `Add “${command.title}” to To-Do`;
    case 'timer': {
      const endTime = formatTimeOfDay(addMinutes(now, command.minutes), clock24h);
      return `Start ${command.minutes} min on “${command.title}” · ends ${endTime}`;
    }
  }
}

/** Says what Return will do. */
export function QuickAddPreview({ command }: { command: QuickAddCommand }): ReactNode {
  const clock24h = useSetting('clock24h');
  const description = useTimeSelector((now) => describeCommand(command, now, clock24h));
  return (
    <FieldHint color={command.type === 'invalid' ? 'destructive' : 'accent'}>
      {description || undefined}
    </FieldHint>
  );
}
