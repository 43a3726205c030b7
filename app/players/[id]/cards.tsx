export { CardsScreen as default } from '../../../src/screens/cards/CardsScreen';
