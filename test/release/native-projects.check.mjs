// Checks what `expo prebuild` generates. It runs on a copy, because prebuild rewrites package.json.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ginti-prebuild-'));

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Applies the `tools:node="remove"` rule of Android's manifest merger. */
function listPermissions(buildType) {
  const manifests =
    readProjectFile(MAIN_MANIFEST) +
    readProjectFile(`android/app/src/${buildType}/AndroidManifest.xml`);
  const declarations = [...manifests.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)];
  const names = new Set(declarations.map(([, name]) => name));
  for (const [element, name] of declarations) {
    if (element.includes('tools:node="remove"')) names.delete(name);
  }
  return [...names];
}

before(() => {
  for (const entry of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    fs.cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'prebuild',
      '--no-install',
      '--template',
      './node_modules/expo/template.tgz',
    ],
    { cwd: projectDirectory, stdio: 'pipe' },
  );
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

test('an Android release has no permission but vibration', () => {
  assert.deepEqual(listPermissions('release'), ['VIBRATE']);
});

test('an Android debug build can still reach Metro', () => {
  assert.ok(listPermissions('debug').includes('INTERNET'));
});

test('Android cloud backup is off', () => {
  assert.match(readProjectFile(MAIN_MANIFEST), /android:allowBackup="false"/);
});

test('the Android icon is adaptive with a monochrome layer', () => {
  assert.match(
    readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    /<monochrome/,
  );
});

test('the Android splash screen has a dark variant', () => {
  assert.match(
    readProjectFile('android/app/src/main/res/values-night/colors.xml'),
    /splashscreen_background">#020617/,
  );
});

test('iOS excludes the documents from iCloud backup', () => {
  assert.match(readProjectFile('ios/Ginti/AppDelegate.swift'), /isExcludedFromBackup = true/);
});

test('both platforms have the application id', () => {
  assert.match(readProjectFile('android/app/build.gradle'), /applicationId 'app\.ginti'/);
  assert.match(
    readProjectFile('ios/Ginti.xcodeproj/project.pbxproj'),
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.ginti/,
  );
});
