// Changes to the generated Android and iOS projects that no library's plugin makes.
import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

/** expo-task-manager adds background fetch, which the app does not use. */
export const withOnlyLocationInBackground: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ['location'];
    return plist;
  });

/** @rnmapbox/maps 10.3.5 names `proguard-android.txt`, which stops Android's Gradle plugin 9 unless it is allowed. */
export const withOldProguardFileAllowed: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'android.r8.proguardAndroidTxt.disallowed';
    const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
    gradle.modResults = [...others, { type: 'property', key, value: 'false' }];
    return gradle;
  });

const EXCLUDE_DOCUMENTS = `    var documents = URL.documentsDirectory
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)`;

/** The databases and photos hold customers' details, which would outlive their deadline in a rider's iCloud. */
export const withDocumentsLeftOutOfBackups: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'documents-left-out-of-backups',
      comment: '//',
    }).contents;
    return delegate;
  });
