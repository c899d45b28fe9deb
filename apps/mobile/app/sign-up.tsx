export { SignUpScreen as default } from '../src/features/sign-in/SignUpScreen';
