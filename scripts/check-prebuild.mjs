// Generates the native projects in a scratch folder and checks what app.config.ts must put in them. It needs no SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const mobile = fileURLToPath(new URL('../mobile', import.meta.url));
// Inside mobile/, so that the plugins are found. Prebuild rewrites package.json, so it gets a copy.
const scratch = join(mobile, '.expo', 'prebuild');
const expo = dirname(createRequire(join(mobile, 'package.json')).resolve('expo/package.json'));

function prebuild() {
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(mobile, name), join(scratch, name), { recursive: true });
  const command = [
    join(mobile, 'scripts', 'expo.mjs'),
    'prebuild',
    '--no-install',
    '--template',
    join(expo, 'template.tgz'),
  ];
  execFileSync(process.execPath, command, {
    cwd: scratch,
    stdio: 'inherit',
    env: { ...process.env, CI: '1' },
  });
}

function unmetNeeds() {
  const read = (path) => readFileSync(join(scratch, path), 'utf8');
  const plist = read('ios/SchoolWallet/Info.plist');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const isBlocked = (name) => new RegExp(`permission\\.${name}"[^>]*tools:node="remove"`).test(manifest);
  const needs = {
    'iOS has a scene delegate': plist.includes('EXExpoAppSceneDelegate'),
    'iOS leaves starting the app to its scene': !read('ios/SchoolWallet/AppDelegate.swift').includes(
      'startReactNative',
    ),
    'iOS may process in the background':
      /UIBackgroundModes<\/key>\s*<array>((?!<\/array>)[^])*>processing</.test(plist),
    'iOS permits the background task': plist.includes('com.expo.modules.backgroundtask.processing'),
    'iOS says what Face ID is for': plist.includes('Face ID confirms'),
    'Android keeps the background task after a restart': !isBlocked('RECEIVE_BOOT_COMPLETED'),
    'Android makes no backup': manifest.includes('android:allowBackup="false"'),
    'Android asks for no storage, overlay or vendor push': [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'RECEIVE',
    ].every(isBlocked),
  };
  return Object.keys(needs).filter((need) => !needs[need]);
}

try {
  prebuild();
  const unmet = unmetNeeds();
  if (unmet.length > 0) throw new Error(`Not true of the generated projects:\n- ${unmet.join('\n- ')}`);
  console.log('The generated projects have what the app needs.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
