export { ChangeAddressScreen as default } from '../../src/features/account/ChangeAddressScreen';
