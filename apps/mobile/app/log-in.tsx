export { LogInScreen as default } from '../src/features/sign-in/LogInScreen';
