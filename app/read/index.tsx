export { ShelfScreen as default } from '../../src/components/reader/ShelfScreen';
