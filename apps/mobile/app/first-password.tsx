export { FirstPasswordScreen as default } from '../src/features/account/PasswordScreens';
