import { execFileSync } from 'node:child_process';

export default function setUp() {
  execFileSync(process.execPath, ['--import', 'tsx', 'test/test-build.ts'], { stdio: 'inherit' });
}
