import type { ReactNode } from 'react';

import { openTimer } from '@/shared/utils/navigation';

import { QuickAddField } from './QuickAddField';
import { useQuickAdd } from '../hooks/useQuickAdd';

export function HomeQuickAddField(): ReactNode {
  const { text, setText, submitText } = useQuickAdd();

  async function handleSubmit(submittedText: string): Promise<void> {
    if ((await submitText(submittedText)) === 'timerStarted') openTimer();
  }

  return <QuickAddField text={text} onChangeText={setText} onSubmit={handleSubmit} />;
}
