export { SubmitScreen as default } from '../../src/screens/submit/SubmitScreen';
