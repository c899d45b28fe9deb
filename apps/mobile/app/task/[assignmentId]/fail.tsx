export { FailureScreen as default } from '../../../src/features/proof/FailureScreen';
