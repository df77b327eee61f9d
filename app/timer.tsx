import { type ReactNode, useState } from 'react';

import { DrawingCanvas } from '@/features/drawing/components/DrawingCanvas';
import { DrawingToolbar } from '@/features/drawing/components/DrawingToolbar';
import { useDrawingEditor } from '@/features/drawing/hooks/useDrawingEditor';
import { DEFAULT_PEN } from '@/features/drawing/utils/pen';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { TimerScreen } from '@/features/timer/components/TimerScreen';
import { useScreenRecord } from '@/shared/hooks/useScreenRecord';
import type { Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';
import { getCurrentSession, getCurrentTask } from '@/shared/store/selectors';
import { useRootSelector } from '@/shared/store/storeHooks';

export default function TimerRoute(): ReactNode {
  const session = useScreenRecord(useRootSelector(getCurrentSession));
  const task = useScreenRecord(useRootSelector(getCurrentTask));
  return session && task && <TimerWithDrawing session={session} task={task} />;
}

function TimerWithDrawing({ session, task }: { session: Session; task: Task }): ReactNode {
  const { completeTask, startTaskTimer } = useTaskActions();
  const editor = useDrawingEditor(session.id);
  const [pen, setPen] = useState(DEFAULT_PEN);
  return (
    <TimerScreen
      session={session}
      task={task}
      onCompleteTask={completeTask}
      onStartTask={startTaskTimer}
      canvas={<DrawingCanvas strokes={editor.strokes} pen={pen} onAddStroke={editor.addStroke} />}
      toolbar={<DrawingToolbar editor={editor} pen={pen} onChangePen={setPen} />}
    />
  );
}
