export { CodeLogInScreen as default } from '../src/features/sign-in/CodeScreens';
