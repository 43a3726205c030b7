export { SubmittedScreen as default } from '../../src/screens/submit/SubmittedScreen';
