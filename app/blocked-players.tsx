export { BlockedPlayersScreen as default } from '../src/screens/account/BlockedPlayersScreen';
