export { HomeRunScreen as default } from '../../src/screens/homeRun/HomeRunScreen';
