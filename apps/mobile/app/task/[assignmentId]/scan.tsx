export { ScanScreen as default } from '../../../src/features/parcels/ScanScreen';
