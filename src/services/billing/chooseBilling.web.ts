export { createLocalBilling as chooseBilling } from './localBilling';
