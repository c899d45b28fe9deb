export { ProofScreen as default } from '../../../src/features/proof/ProofScreen';
