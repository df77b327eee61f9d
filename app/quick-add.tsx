export { AddTaskSheet as default } from '@/features/quickAdd/components/AddTaskSheet';
