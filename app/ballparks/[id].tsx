export { BallparkScreen as default } from '../../src/screens/ballparks/BallparkScreen';
