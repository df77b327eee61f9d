import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { isActiveSession } from '@/shared/model/session';
import { openTimer } from '@/shared/utils/navigation';
import { formatCountdown, formatDuration } from '@/shared/utils/timeFormat';

import { type CurrentTimer, useCurrentTimer } from '../hooks/useCurrentTimer';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { useTimerActions } from '../hooks/useTimerActions';
import { EXPIRY_MESSAGES, getSessionTitle, SESSION_COLORS } from '../utils/sessionAppearance';

/** Shows the current session on Home, and opens Timer. */
export function TimerBar(): ReactNode {
  const timer = useCurrentTimer();
  return timer && <SessionBar {...timer} />;
}

function SessionBar({ session, task }: CurrentTimer): ReactNode {
  const colors = useColors();
  const { isCompactHeight } = useWindowLayout();
  const { pauseTimer, resumeTimer } = useTimerActions(session);
  const remainingSeconds = useRemainingSeconds(session);
  const color = SESSION_COLORS[session.kind];
  const isActive = isActiveSession(session);
  const isRunning = session.state === 'running';
  const status = isActive ? formatCountdown(remainingSeconds) : EXPIRY_MESSAGES[session.kind];
  const title = getSessionTitle(session, task);
  return (
    <View
      style={[styles.bar, isCompactHeight && styles.compactBar, { backgroundColor: colors[color] }]}
    >
      <AppPressable
        isRow
        aria-label="Open timer"
        // Whole minutes, so that a screen reader does not announce every tick.
        aria-valuetext={`${title}, ${session.state}, ${formatDuration(remainingSeconds)} left`}
        onPress={openTimer}
        style={styles.summary}
      >
        <AppText size="subheading" font="bold" color="accentForeground" isTabular>
          {status}
        </AppText>
        <AppText font="semiBold" color="accentForeground" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {!isActive && <Icon icon={ChevronRight} color="accentForeground" />}
      </AppPressable>
      {isActive && (
        <IconButton
          label={isRunning ? 'Pause' : 'Resume'}
          icon={isRunning ? Pause : Play}
          onPress={isRunning ? pauseTimer : resumeTimer}
          size="small"
          isFilled
          color={color}
          background="accentForeground"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 420,
    height: 64,
    marginTop: SPACING.sm,
    paddingRight: 10,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
  compactBar: { height: 52, paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
