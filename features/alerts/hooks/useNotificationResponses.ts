import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSessionStart } from '@/features/timer/hooks/useSessionStart';
import { syncSessionWithClock } from '@/features/timer/store/activeSessionReducers';
import { startExtensionSession } from '@/features/timer/store/startSessionReducers';
import type { Session } from '@/shared/model/session';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import type { NotificationKind, NotificationResponse } from '@/shared/services/notifier';
import { getActiveSession, getSession, getTask } from '@/shared/store/selectors';
import { openScreen, openTimer } from '@/shared/utils/navigation';

import { isAwaitingCompletion } from '../store/notificationRelevance';

/** Handles taps on notifications and their buttons, including the one that launched the app. */
export function useNotificationResponses(onCompleteTask: (taskId: string) => void): void {
  const { rootStore, transientStore, toastQueue, services } = useRuntime();
  const requestSessionStart = useSessionStart();
  const isViewerOpen = usePathname().startsWith('/drawing/');

  function openSession(session: Session, kind: NotificationKind): void {
    const isOnTimer = session.id === rootStore.getState().currentSessionId;
    if (isOnTimer && kind !== 'reminder') openTimer();
    else openScreen(`/task/${session.taskId}`);
  }

  async function extendSession(finishedSession: Session): Promise<void> {
    if (getActiveSession(rootStore.getState())) {
      toastQueue.showToast({ message: 'Another timer is already running' });
      return;
    }
    await requestSessionStart((state, start) =>
      startExtensionSession(state, { ...start, finishedSession }),
    );
    openTimer();
  }

  const handleResponse = useEffectEvent(({ notification, action }: NotificationResponse) => {
    if (notification.sessionId === null) return;
    // A response can arrive before the app learns that it is in the foreground again.
    rootStore.dispatch(syncSessionWithClock, new Date());
    const state = rootStore.getState();
    const session = getSession(state, notification.sessionId);
    if (!session || !getTask(state, session.taskId)) {
      toastQueue.showToast({ message: 'That task has been deleted' });
      return;
    }

    transientStore.setState({ unannouncedExpiry: null });
    // Timer replaces only the top screen, and the viewer has the editor under it.
    if (isViewerOpen) router.dismiss();
    if (action === 'open') return openSession(session, notification.kind);
    // Either button ends this condition, so a response that is delivered twice acts once.
    if (!isAwaitingCompletion(state, session)) return;
    if (action === 'markDone') onCompleteTask(session.taskId);
    else void extendSession(session);
  });

  useEffect(
    () => services.notifier.subscribeToResponses((response) => handleResponse(response)),
    [services],
  );
}
