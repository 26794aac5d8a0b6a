export { TextSizeScreen as default } from '@/features/settings/text-size-screen';
