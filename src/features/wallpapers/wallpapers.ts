import { assets } from '@content/wallpapers/assets';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BundledAsset } from '@/device/bundled-file';
import type { WallpaperId } from '@/domain/wallpapers';

export const WALLPAPER_TITLES: Readonly<Record<WallpaperId, MessageDescriptor>> = {
  'hearts-find-rest': msg`Hearts find rest`,
  'with-hardship-ease': msg`With hardship comes ease`,
  'ar-rahman': msg`Ar-Rahman`,
  'increase-my-knowledge': msg`Increase me in knowledge`,
  'i-am-near': msg`I am near`,
  'as-salam': msg`As-Salam`,
  'allah-is-enough': msg`Allah is enough for us`,
  'al-wadud': msg`Al-Wadud`,
  'good-in-both-worlds': msg`Good in both worlds`,
  'remember-me': msg`Remember Me`,
  alphabet: msg`The Arabic alphabet`,
  'stop-signs': msg`Stop signs`,
  'kalmas-first': msg`The first four Kalmas`,
  'kalmas-last': msg`The last two Kalmas`,
};

export const fullImage = (id: WallpaperId): BundledAsset => assets[id];
export const smallImage = (id: WallpaperId): BundledAsset => assets[`${id}-small`];
