export { ForgottenPasswordScreen as default } from '../src/features/sign-in/CodeScreens';
