export { BallparkSearchScreen as default } from '../../src/screens/ballparks/BallparkSearchScreen';
