export { TasksScreen as default } from '../../src/features/home/TasksScreen';
