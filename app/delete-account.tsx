export { DeleteAccountScreen as default } from '../src/screens/account/DeleteAccountScreen';
