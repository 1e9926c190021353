export { NotFoundScreen as default } from '../src/components/common/NotFoundScreen';
