export { MyPlayersScreen as default } from '../../src/screens/players/MyPlayersScreen';
