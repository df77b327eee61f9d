import type { ReactNode } from 'react';

import { SettingsScreen } from '@/features/settings/components/SettingsScreen';
import { useClearHistory } from '@/features/tasks/hooks/useClearHistory';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen onClearHistory={useClearHistory()} />;
}
