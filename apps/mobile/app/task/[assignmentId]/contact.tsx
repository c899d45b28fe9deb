export { CustomerScreen as default } from '../../../src/features/task/CustomerScreen';
