import type { ReactNode } from 'react';

import { HomeQuickAddField } from '@/features/quickAdd/components/HomeQuickAddField';
import { TodaySummary } from '@/features/statistics/components/TodaySummary';
import { HomeScreen } from '@/features/tasks/components/HomeScreen';

export default function HomeRoute(): ReactNode {
  return <HomeScreen todaySummary={<TodaySummary />} quickAddField={<HomeQuickAddField />} />;
}
