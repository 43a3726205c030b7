export { CodeScreen as default } from '../../src/screens/auth/CodeScreen';
