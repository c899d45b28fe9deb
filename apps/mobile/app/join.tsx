export { JoinScreen as default } from '../src/features/sign-in/JoinScreen';
