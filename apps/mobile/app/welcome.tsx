export { WelcomeScreen as default } from '../src/features/sign-in/WelcomeScreen';
