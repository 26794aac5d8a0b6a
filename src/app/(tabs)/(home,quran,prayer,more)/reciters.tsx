export { RecitersScreen as default } from '@/features/downloads/reciters-screen';
