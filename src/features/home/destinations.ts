import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import MoonStar from 'lucide-react-native/icons/moon-star';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';

export type Destination = Readonly<{ label: MessageDescriptor; icon: LucideIcon; href: string }>;

/** Home's tiles, in order. */
export const TILES: readonly Destination[] = [
  { label: msg`Quran`, icon: BookOpen, href: '/quran' },
  { label: msg`Search`, icon: Search, href: '/search' },
  { label: msg`Bookmarks`, icon: Bookmark, href: '/bookmarks' },
  { label: msg`Audio`, icon: Headphones, href: '/reciters' },
  { label: msg`Memorise`, icon: GraduationCap, href: '/memorise' },
  { label: msg`Khatm`, icon: CalendarCheck, href: '/khatm' },
  { label: msg`Prayer Times`, icon: Clock, href: '/prayer' },
  { label: msg`Qibla`, icon: Compass, href: '/qibla' },
  { label: msg`Tasbeeh`, icon: CircleDotDashed, href: '/tasbeeh' },
  { label: msg`Azkar`, icon: Sunrise, href: '/collections' },
  { label: msg`Duas`, icon: MoonStar, href: '/collections/dua' },
  { label: msg`Rabbana`, icon: BookHeart, href: '/collections/rabbana' },
  { label: msg`Kalmas`, icon: ScrollText, href: '/collections/kalma' },
  { label: msg`99 Names`, icon: Sparkles, href: '/collections/names' },
  { label: msg`Wallpapers`, icon: Image, href: '/wallpapers' },
];
