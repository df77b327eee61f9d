import { type ReactNode, useState } from 'react';

import { DrawingCanvas } from '@/features/drawing/components/DrawingCanvas';
import { DrawingToolbar } from '@/features/drawing/components/DrawingToolbar';
import { useDrawingEditor } from '@/features/drawing/hooks/useDrawingEditor';
import { DEFAULT_PEN } from '@/features/drawing/utils/pen';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { TimerScreen } from '@/features/timer/components/TimerScreen';
import { type CurrentTimer, useCurrentTimer } from '@/features/timer/hooks/useCurrentTimer';
import { useScreenRecord } from '@/shared/hooks/useScreenRecord';

export default function TimerRoute(): ReactNode {
  const timer = useScreenRecord(useCurrentTimer());
  return timer && <TimerWithDrawing {...timer} />;
}

function TimerWithDrawing({ session, task }: CurrentTimer): ReactNode {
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
