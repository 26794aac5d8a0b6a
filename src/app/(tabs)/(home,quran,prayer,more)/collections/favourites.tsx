export { FavouritesScreen as default } from '@/features/collections/favourites-screen';
