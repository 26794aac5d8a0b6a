import { bundleRabbanas } from '../audio/bundle-rabbanas';
import { fail } from '../fail';

const isRelease = process.env.EAS_BUILD_PROFILE !== 'development';

if (!(await bundleRabbanas()) && isRelease) fail('A release build needs the Rabbana audio. Check RECITATION_SOURCE.');
if (isRelease && !process.env.EXPO_PUBLIC_AUDIO_URL?.startsWith('https://')) {
  fail('A release build needs EXPO_PUBLIC_AUDIO_URL, the https address of the audio backend.');
}
