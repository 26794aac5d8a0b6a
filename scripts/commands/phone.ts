import { execSync } from 'node:child_process';
import { bundleRabbanas } from '../audio/bundle-rabbanas';
import { runTool } from '../run-tool';
import { fail } from '../fail';

const [platform, ...options] = process.argv.slice(2);

if (!(await bundleRabbanas()) && options.some((option) => /release/i.test(option)))
  fail('A release build needs the Rabbana audio.');
// Packages are installed without their scripts, and Skia's puts its native libraries in place.
execSync('npm rebuild @shopify/react-native-skia', { stdio: 'inherit' });
runTool('expo', `run:${platform}`, ...options);
