export { CustomerScreen as default } from '../../../src/features/task-detail/CustomerScreen';
