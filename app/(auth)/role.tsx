export { RoleScreen as default } from '../../src/screens/auth/RoleScreen';
