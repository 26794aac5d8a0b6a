import { assets } from '@content/cities/assets';
import { bundledFile } from '@/device/bundled-file';
import type { CityList } from '@/domain/prayer/cities';
import { lazyCache } from '../lazy-cache';

export const cityList = lazyCache((name: 'cities') => bundledFile.json<CityList>(assets[name]));
