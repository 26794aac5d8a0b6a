export { TranslationScreen as default } from '@/features/settings/translation-screen';
