import { readFileSync } from 'node:fs';
import type { Step } from '../step';

const font = (path: string): Buffer => readFileSync(`node_modules/@expo-google-fonts/${path}`);

/** The faces for Arabic that is not Quran text, and for Urdu. */
export const step: Step = {
  build: (output) => {
    output.asset('amiri.ttf', font('amiri/400Regular/Amiri_400Regular.ttf'));
    output.asset('nastaliq.ttf', font('noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf'));
  },
};
