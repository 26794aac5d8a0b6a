export { BookmarksScreen as default } from '@/features/bookmarks/bookmarks-screen';
