import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';
import { MAX_FONT_SCALE } from '@/shared/constants/typography';
import { useToday } from '@/shared/hooks/useToday';
import { useRootSelector } from '@/shared/store/storeHooks';
import { formatDuration } from '@/shared/utils/timeFormat';

import { getDayPeriod, getFocusedSeconds } from '../utils/focusTime';
import { formatFullDay } from '../utils/statisticsFormat';

/** The date and today's focus time, for Home's header. */
export function TodaySummary(): ReactNode {
  const today = useToday();
  const sessions = useRootSelector((state) => state.sessions);
  const seconds = getFocusedSeconds(sessions, getDayPeriod(today));
  return (
    <AppText size="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
      {`${formatFullDay(today)} · ${formatDuration(seconds)} today`}
    </AppText>
  );
}
