import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOTION_MILLISECONDS } from '@/shared/constants/tokens';
import { isActiveSession, type Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';

import { CompletionBanner } from './CompletionBanner';
import { TimerControls } from './TimerControls';
import { useTimerActions } from '../hooks/useTimerActions';

export interface TimerActionPanelProps {
  session: Session;
  task: Task;
  onCompleteTask: (taskId: string) => void;
  onStartTask: (taskId: string) => void;
}

/** The controls of an active session, or the banner of a finished one. */
export function TimerActionPanel({
  session,
  task,
  onCompleteTask,
  onStartTask,
}: TimerActionPanelProps): ReactNode {
  const { closeTimer } = useTimerActions(session);
  const isActive = isActiveSession(session);

  // The controls and the banner replace each other under the user's finger. Input is blocked for a
  // moment after that, so that a tap meant for one cannot press a button of the other.
  const [settledIsActive, setSettledIsActive] = useState(isActive);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledIsActive(isActive), MOTION_MILLISECONDS.long);
    return () => clearTimeout(timeout);
  }, [isActive]);

  function handleDone(): void {
    closeTimer();
    onCompleteTask(task.id);
  }

  return (
    <View style={isActive === settledIsActive ? styles.panel : styles.blockedPanel}>
      {isActive ? (
        <TimerControls session={session} onDone={handleDone} />
      ) : (
        <CompletionBanner
          session={session}
          task={task}
          onMarkDone={handleDone}
          onFocusAgain={() => onStartTask(task.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', pointerEvents: 'box-none' },
  blockedPanel: { alignItems: 'center', pointerEvents: 'box-only' },
});
