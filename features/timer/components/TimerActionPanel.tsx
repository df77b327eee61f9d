import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isActiveSession, type Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';

import { CompletionBanner } from './CompletionBanner';
import { TimerControls } from './TimerControls';
import { useTimerActions } from '../hooks/useTimerActions';

const BANNER_INPUT_DELAY_MILLISECONDS = 600;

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

  // The banner appears at a moment that the user does not choose. It takes no input at first, so
  // that a tap meant for a control or a drawing tool cannot press one of its buttons.
  const [readyBannerSessionId, setReadyBannerSessionId] = useState(isActive ? null : session.id);
  const isBlocked = !isActive && readyBannerSessionId !== session.id;
  useEffect(() => {
    if (!isBlocked) return;
    const timeout = setTimeout(
      () => setReadyBannerSessionId(session.id),
      BANNER_INPUT_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timeout);
  }, [isBlocked, session.id]);

  function handleDone(): void {
    closeTimer();
    onCompleteTask(task.id);
  }

  return (
    <View style={isBlocked ? styles.blockedPanel : styles.panel}>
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
