export { TextFormScreen as default } from '../../src/components/reader/TextFormScreen';
