export { HomeScreen as default } from '../../src/components/home/HomeScreen';
