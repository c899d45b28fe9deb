export { UnsentScreen as default } from '../src/features/unsent/UnsentScreen';
