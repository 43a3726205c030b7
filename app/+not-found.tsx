export { NotFoundScreen as default } from '../src/screens/system/NotFoundScreen';
