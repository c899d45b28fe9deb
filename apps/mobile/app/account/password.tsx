export { ChangePasswordScreen as default } from '../../src/features/account/PasswordScreens';
