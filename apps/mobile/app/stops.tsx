export { StopsScreen as default } from '../src/features/home/StopsScreen';
