import { describe, expect, it } from 'vitest';
import { checkIdentifiers } from '../identifiers';
import { checkAndroidManifest, checkInfoPlist } from '../manifests';
import {
  INFO_PLIST_PATH,
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  RESOURCE_DIRECTORY,
  XCODE_PROJECT_PATH,
} from '../projectFiles';
import {
  checkAndroidResources,
  checkManifestClasses,
  checkPackagePaths,
} from '../references';
import { SHARED_IDENTIFIERS } from '../sharedIdentifiers';
import { checkSourceSyntax, checkXmlSyntax } from '../syntax';
import { checkXcodeProject } from '../xcodeProject';
import { addFile, projectFiles, removeFile, replaceInFile } from './editFiles';

describe('syntax checks', () => {
  it('report an unclosed parenthesis in Kotlin', async () => {
    const files = replaceInFile(
      `${KOTLIN_DIRECTORY}/MainActivity.kt`,
      'super.onResume()',
      'super.onResume('
    );
    expect(await checkSourceSyntax(files)).toEqual([
      expect.stringContaining('MainActivity.kt:'),
    ]);
  });

  it('report an unclosed brace in Swift', async () => {
    const files = replaceInFile('ios/Shared/DriveLink.swift', '}', '');
    expect(await checkSourceSyntax(files)).toEqual([
      expect.stringContaining('DriveLink.swift:'),
    ]);
  });

  it('report an unclosed XML element', () => {
    const files = replaceInFile(MANIFEST_PATH, '</queries>', '');
    expect(checkXmlSyntax(files)).toEqual([
      expect.stringContaining(MANIFEST_PATH),
    ]);
  });
});

describe('checkXcodeProject', () => {
  it('throws on a malformed project', () => {
    const files = replaceInFile(
      XCODE_PROJECT_PATH,
      'objects = {',
      'objects = ('
    );
    expect(() => checkXcodeProject(files)).toThrow();
  });

  it('reports a reference to an undefined object', () => {
    const objectId = 'A'.repeat(24);
    const files = replaceInFile(
      XCODE_PROJECT_PATH,
      'children = (',
      `children = (${objectId},`
    );
    expect(checkXcodeProject(files)).toEqual([
      `Xcode object ${objectId} is not defined`,
    ]);
  });

  it('reports a referenced file that does not exist', () => {
    expect(checkXcodeProject(removeFile('ios/Shared/DriveLink.swift'))).toEqual(
      [
        'The Xcode project names ios/Shared/DriveLink.swift, which does not exist',
      ]
    );
  });

  it('reports a source file that its target does not compile', () => {
    expect(
      checkXcodeProject(addFile('ios/HighbeamWidget/Extra.swift'))
    ).toEqual([
      'ios/HighbeamWidget/Extra.swift is not in the target HighbeamWidget',
    ]);
  });
});

describe('manifest checks', () => {
  it('report a foreground service of the wrong type', () => {
    const files = replaceInFile(
      MANIFEST_PATH,
      'Type="location"',
      'Type="shortService"'
    );
    expect(checkAndroidManifest(files)).toEqual([
      expect.stringContaining('foregroundServiceType'),
    ]);
  });

  it('report a missing background mode', () => {
    const files = replaceInFile(INFO_PLIST_PATH, '<string>audio</string>', '');
    expect(checkInfoPlist(files)).toEqual([
      expect.stringContaining('background mode audio'),
    ]);
  });

  it('report a transport security exception', () => {
    const files = replaceInFile(
      INFO_PLIST_PATH,
      '<dict>',
      '<dict><key>NSAppTransportSecurity</key><dict/>'
    );
    expect(checkInfoPlist(files)).toEqual([
      expect.stringContaining('NSAppTransportSecurity'),
    ]);
  });
});

describe('reference checks', () => {
  it('report a notification icon that only TypeScript names', () => {
    const files = replaceInFile(
      'src/platform/native/notificationChannels.ts',
      'ic_notification',
      'ic_missing'
    );
    expect(checkAndroidResources(files)).toEqual([
      expect.stringContaining('drawable/ic_missing'),
    ]);
  });

  it('report a view ID that no layout defines', () => {
    const files = replaceInFile(
      `${RESOURCE_DIRECTORY}/layout/widget_driving.xml`,
      'widget_speed',
      'speed'
    );
    expect(checkAndroidResources(files)).toEqual([
      expect.stringContaining('id/widget_speed'),
    ]);
  });

  it('report a manifest class without a source file', () => {
    const files = removeFile(
      `${KOTLIN_DIRECTORY}/widget/DriveWidgetProvider.kt`
    );
    expect(checkManifestClasses(files)).toEqual([
      expect.stringContaining('DriveWidgetProvider.kt'),
    ]);
  });

  it('report a package path that ignores hoisting', () => {
    const files = replaceInFile(
      'android/settings.gradle',
      '../../../node_modules',
      '../node_modules'
    );
    expect(checkPackagePaths(files)).toEqual([
      expect.stringContaining('settings.gradle'),
    ]);
  });
});

describe('checkIdentifiers', () => {
  it('reports a value that differs between two sources', () => {
    const files = replaceInFile(
      'ios/HighbeamWidget/HighbeamWidget.entitlements',
      'group.app.highbeam',
      'group.other'
    );
    expect(checkIdentifiers(files)).toEqual([
      expect.stringMatching(/^app group: .*group\.other/),
    ]);
  });

  it('reports a drive status that the widgets do not handle', () => {
    const files = replaceInFile(
      'src/platform/types.ts',
      "| 'noGps'",
      "| 'noGps' | 'paused'"
    );
    expect(checkIdentifiers(files)).toEqual([
      expect.stringContaining('WidgetViews.kt'),
      expect.stringContaining('WidgetSnapshot.swift'),
    ]);
  });

  it.each(Object.entries(SHARED_IDENTIFIERS))(
    'reports each source that lacks the %s',
    (name, sources) => {
      for (const [filePath] of sources) {
        const files = new Map(projectFiles).set(filePath, '');
        expect(checkIdentifiers(files)).toContainEqual(
          expect.stringContaining(`${name}:`)
        );
      }
    }
  );
});
