import { searchTasks } from '@/features/tasks/utils/taskSearch';
import { buildTask } from '@/test/support/stateFactories';

test.each([
  ['Café', 'cafe'],
  ['cafe', 'CAFÉ'],
  ['Cafe\u0301', 'café'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Søren’s notes', "soren's"],
  ['ｒｅｐｏｒｔ', 'report'],
  ['Отчёт', 'отчет'],
  ['write the report', ' report  write '],
  ['learn c++ (again)', 'c++ ('],
  ['第２章を読む', '2章'],
])('%j is found by %j', (title, query) => {
  expect(searchTasks([buildTask(title)], query)).toHaveLength(1);
});

test.each([
  ['write report', 'write memo'],
  ['report', '.*'],
])('%j is not found by %j', (title, query) => {
  expect(searchTasks([buildTask(title)], query)).toEqual([]);
});
