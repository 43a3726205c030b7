export { EditPlayerScreen as default } from '../../../src/screens/players/EditPlayerScreen';
