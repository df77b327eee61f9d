import * as fc from 'fast-check';

import {
  deleteTask,
  discardUndoableDeletions,
  undoDeletions,
} from '@/features/tasks/store/deletionReducers';
import {
  createTask,
  markTaskDone,
  moveTask,
  reopenTask,
} from '@/features/tasks/store/taskReducers';
import { getHistoryTasks, getTodoTasks } from '@/features/tasks/store/taskSelectors';
import type { RootState } from '@/shared/model/rootState';
import { PROPERTY_SEED } from '@/test/support/propertySeed';
import { buildState, getTimeAfter } from '@/test/support/stateFactories';

const ACTION_TYPES = ['add', 'move', 'complete', 'reopen', 'delete', 'undo', 'expireUndo'] as const;

interface Action {
  type: (typeof ACTION_TYPES)[number];
  taskId: string;
  index: number;
  now: Date;
}

/** The lists as plain arrays of ids, which the reducers must agree with. */
class ListModel {
  todo: string[] = [];
  completionTimes = new Map<string, number>();
  deletions: { taskId: string; todoIndex: number; completionTime?: number }[] = [];

  getHistory() {
    return [...this.completionTimes].sort(([, a], [, b]) => b - a).map(([taskId]) => taskId);
  }

  applyAction({ type, taskId, index, now }: Action) {
    const todoIndex = this.todo.indexOf(taskId);
    const completionTime = this.completionTimes.get(taskId);
    const exists = todoIndex !== -1 || completionTime !== undefined;

    if (type === 'add' || (type === 'reopen' && completionTime)) this.insertTodo(taskId, 0);
    if (type === 'move' && exists) this.insertTodo(taskId, index);
    if (type === 'complete' && todoIndex !== -1) {
      this.removeTask(taskId);
      this.completionTimes.set(taskId, now.getTime());
    }
    if (type === 'delete' && exists) {
      this.removeTask(taskId);
      this.deletions.unshift({ taskId, todoIndex, completionTime });
    }
    if (type === 'undo') this.restoreDeletions();
    if (type === 'expireUndo') this.deletions = [];
  }

  private restoreDeletions() {
    for (const { taskId, todoIndex, completionTime } of this.deletions.splice(0)) {
      if (completionTime) this.completionTimes.set(taskId, completionTime);
      else this.insertTodo(taskId, todoIndex);
    }
  }

  private removeTask(taskId: string) {
    this.todo = this.todo.filter((id) => id !== taskId);
    this.completionTimes.delete(taskId);
  }

  private insertTodo(taskId: string, index: number) {
    this.removeTask(taskId);
    this.todo.splice(index, 0, taskId);
  }
}

const REDUCERS: Record<Action['type'], (state: RootState, action: Action) => RootState> = {
  add: (state, action) => createTask(state, { ...action, title: action.taskId }),
  move: (state, action) =>
    moveTask(state, { ...action, target: { status: 'todo', index: action.index } }),
  complete: markTaskDone,
  reopen: reopenTask,
  delete: deleteTask,
  undo: undoDeletions,
  expireUndo: discardUndoableDeletions,
};

const stepsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('add', ...ACTION_TYPES),
    taskNumber: fc.nat(),
    index: fc.nat(8),
  }),
  { maxLength: 80, size: 'max' },
);

test('no sequence of list actions loses, duplicates or misorders a task', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const model = new ListModel();
    let state = buildState();
    let taskCount = 0;

    steps.forEach(({ type, taskNumber, index }, stepIndex) => {
      if (type === 'add') taskCount += 1;
      const taskId = `task-${type === 'add' ? taskCount : taskNumber % (taskCount + 1)}`;
      const action = { type, taskId, index, now: getTimeAfter(stepIndex) };

      model.applyAction(action);
      state = REDUCERS[type](state, action);

      expect(getTodoTasks(state).map(({ id }) => id)).toEqual(model.todo);
      expect(getHistoryTasks(state).map(({ id }) => id)).toEqual(model.getHistory());
    });
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
});
