export { PhoneScreen as default } from '../../src/screens/auth/PhoneScreen';
