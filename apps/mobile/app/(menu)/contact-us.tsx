export { ContactUsScreen as default } from '../../src/features/support/ContactUsScreen';
