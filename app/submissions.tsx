export { SubmissionsScreen as default } from '../src/screens/submissions/SubmissionsScreen';
