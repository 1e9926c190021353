export { FavoritesScreen as default } from '../../src/components/favorites/FavoritesScreen';
