export { TaskScreen as default } from '../../../src/features/task-detail/TaskScreen';
