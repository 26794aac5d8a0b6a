export { WallpapersScreen as default } from '@/features/wallpapers/wallpapers-screen';
