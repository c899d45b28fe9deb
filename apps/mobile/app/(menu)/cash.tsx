export { CashScreen as default } from '../../src/features/cash/CashScreen';
