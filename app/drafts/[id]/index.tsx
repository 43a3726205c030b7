export { DraftScreen as default } from '../../../src/screens/submit/DraftScreen';
