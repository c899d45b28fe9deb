export { MenuLayout as default } from '../../src/features/shell/MenuLayout';
