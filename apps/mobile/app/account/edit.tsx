export { EditProfileScreen as default } from '../../src/features/profile/EditProfileScreen';
