// The path of a shared link.
export { HomeRunScreen as default } from '../../src/screens/homeRun/HomeRunScreen';
