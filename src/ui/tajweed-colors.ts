import type { Family } from '@/domain/tajweed/rules';
import type { ThemeName } from './theme';

/**
 * The hues of printed tajweed mushafs: warm for madd, green for nasals, blue for qalqalah, grey for what is not
 * spoken. Their lightness is set so that they stay apart under each kind of colour blindness, which a test checks.
 */
export const TAJWEED_COLORS: Readonly<Record<ThemeName, Readonly<Record<Family, string>>>> = {
  light: {
    necessaryMadd: '#A546D7',
    longMadd: '#820F55',
    stopMadd: '#BE550A',
    naturalMadd: '#734B00',
    nasal: '#008750',
    echo: '#0A00AA',
    unspoken: '#5F6473',
  },
  sepia: {
    necessaryMadd: '#5A0096',
    longMadd: '#C8005F',
    stopMadd: '#912D05',
    naturalMadd: '#876400',
    nasal: '#145F41',
    echo: '#005FEB',
    unspoken: '#5F6473',
  },
  night: {
    necessaryMadd: '#AF64CD',
    longMadd: '#FF91B9',
    stopMadd: '#D75F0F',
    naturalMadd: '#B9A55F',
    nasal: '#87E173',
    echo: '#82A5FF',
    unspoken: '#73878C',
  },
};
