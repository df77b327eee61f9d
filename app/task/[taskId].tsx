import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DrawingGallery } from '@/features/drawing/components/DrawingGallery';
import { TaskEditor } from '@/features/tasks/components/TaskEditor';
import { useScreenRecord } from '@/shared/hooks/useScreenRecord';
import { getTask } from '@/shared/store/selectors';
import { useRootSelector } from '@/shared/store/storeHooks';

export default function TaskRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const task = useScreenRecord(useRootSelector((state) => getTask(state, taskId)));
  if (!task) return null;
  return (
    // An iOS sheet starts below the status bar, so it needs its own insets, not the window's.
    <SafeAreaProvider>
      <TaskEditor key={task.id} task={task} drawings={<DrawingGallery taskId={task.id} />} />
    </SafeAreaProvider>
  );
}
