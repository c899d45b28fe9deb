export { AppRoot as default } from '../src/features/shell/AppRoot';
