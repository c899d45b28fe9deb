export { HeadsetScreen as default } from '../../src/features/duty/HeadsetScreen';
