import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { MAX_FONT_SCALE } from '@/shared/constants/typography';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import type { Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';
import { useSetting } from '@/shared/store/storeHooks';
import { formatTimeOfDay } from '@/shared/utils/timeFormat';

import { Countdown } from './Countdown';
import { ProgressRing } from './ProgressRing';
import { getSessionTitle } from '../utils/sessionAppearance';

const MAX_DIAMETER = 470;
const MAX_WINDOW_WIDTH_FRACTION = 0.75;
const LARGE_TITLE_MIN_DIAMETER = 360;
const TWO_LINE_TITLE_MIN_DIAMETER = 260;

function describeSessionState(session: Session, clock24h: boolean): string {
  switch (session.state) {
    case 'running':
      return `Ends ${formatTimeOfDay(session.endsAt, clock24h)}`;
    case 'paused':
      return 'Paused';
    default:
      return `Finished ${formatTimeOfDay(session.endedAt, clock24h)}`;
  }
}

interface TimerDialProps {
  session: Session;
  task: Task;
}

/** The ring with the countdown inside it. It fills the free space and takes no touches. */
export function TimerDial({ session, task }: TimerDialProps): ReactNode {
  const clock24h = useSetting('clock24h');
  const { width } = useWindowLayout();
  const [area, handleLayout] = useLayoutSize();
  const diameter = Math.floor(
    Math.min(area.width, area.height, width * MAX_WINDOW_WIDTH_FRACTION, MAX_DIAMETER),
  );
  const isSmall = diameter < TWO_LINE_TITLE_MIN_DIAMETER;
  const maxFontScale = isSmall ? 1 : MAX_FONT_SCALE.large;
  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.dial, { width: diameter, height: diameter }]}>
        <ProgressRing session={session} diameter={diameter} />
        <Countdown session={session} ringDiameter={diameter} />
        <AppText
          size={diameter < LARGE_TITLE_MIN_DIAMETER ? 'body' : 'heading'}
          font="semiBold"
          numberOfLines={isSmall ? 1 : 2}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}
        >
          {getSessionTitle(session, task)}
        </AppText>
        <AppText size="caption" color="secondaryText" maxFontSizeMultiplier={maxFontScale}>
          {describeSessionState(session, clock24h)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dial: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  title: { maxWidth: '72%', textAlign: 'center' },
});
