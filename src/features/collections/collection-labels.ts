import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { CollectionId, Occasion } from '@/domain/collections/item';

type Labels = Readonly<{ title: MessageDescriptor; about: MessageDescriptor; icon: LucideIcon }>;

export const COLLECTION_LABELS: Readonly<Record<CollectionId, Labels>> = {
  morning: { title: msg`Morning Azkar`, about: msg`Said after Fajr`, icon: Sunrise },
  evening: { title: msg`Evening Azkar`, about: msg`Said after Asr`, icon: Sunset },
  'after-prayer': { title: msg`After Prayer`, about: msg`Said after each of the five prayers`, icon: Repeat },
  dua: { title: msg`Daily Duas`, about: msg`For each part of the day`, icon: MoonStar },
  rabbana: { title: msg`Rabbana`, about: msg`Duas from the Quran`, icon: BookHeart },
  kalma: { title: msg`Kalmas`, about: msg`The words of faith`, icon: ScrollText },
  names: { title: msg`99 Names`, about: msg`The most beautiful Names of Allah`, icon: Sparkles },
};

export const OCCASION_LABELS: Readonly<Record<Occasion, MessageDescriptor>> = {
  sleep: msg`Sleep`,
  home: msg`At home`,
  food: msg`Food`,
  worship: msg`Worship`,
  travel: msg`Travel`,
  weather: msg`Weather`,
  hardship: msg`Hardship`,
  people: msg`With others`,
  self: msg`For oneself`,
};
