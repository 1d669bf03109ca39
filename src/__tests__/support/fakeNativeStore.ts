export { fakeNativeBilling as fakeNativeStore, NEVER } from './fakeNativeBilling';
