export { PlayerForm as default } from '../../src/screens/players/PlayerForm';
