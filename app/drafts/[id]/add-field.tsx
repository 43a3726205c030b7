export { AddFieldScreen as default } from '../../../src/screens/submit/AddFieldScreen';
