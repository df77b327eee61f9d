import { createContext } from 'react';

/** What every row needs to know, computed once for both lists. */
interface TaskListContextValue {
  /** The start of the local day, in epoch milliseconds. */
  today: number;
  /** True while a search filters the lists. Rows cannot be reordered then. */
  isFiltered: boolean;
}

export const TaskListContext = createContext<TaskListContextValue>({
  today: 0,
  isFiltered: false,
});
