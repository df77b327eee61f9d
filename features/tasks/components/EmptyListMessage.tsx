import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/tokens';
import type { TaskStatus } from '@/shared/model/task';

import { TaskListContext } from './TaskListContext';

const EMPTY_LIST_MESSAGES: Record<TaskStatus, string> = {
  todo: 'No tasks yet — type one above or shake to add',
  done: 'Completed tasks appear here',
};

export function EmptyListMessage({ status }: { status: TaskStatus }): ReactNode {
  const { isFiltered } = use(TaskListContext);
  return (
    <Card style={styles.card}>
      <AppText color="secondaryText" style={styles.message}>
        {isFiltered ? 'No matches' : EMPTY_LIST_MESSAGES[status]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 96, justifyContent: 'center', padding: SPACING.xl },
  message: { textAlign: 'center' },
});
