import {existsSync, readdirSync} from 'node:fs';
import {parse as parseProject} from '@bacons/xcode/json';
import plist from '@expo/plist';
import {XMLValidator} from 'fast-xml-parser';
import {FONTS} from '../../src/theme/typography';
import {
  ADAPTER_SOURCE,
  APP_ID,
  APP_NAME,
  findCaptures,
  getProjectPath,
  PACKAGE_JSON,
  readProjectFile,
} from './projectFiles';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  baseConfigurationReference?: string;
  buildSettings?: Record<string, string | number>;
}

const APP_DIRECTORY = 'ios/Downrange';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const projectText = readProjectFile('ios/Downrange.xcodeproj/project.pbxproj');
const objects = parseProject(projectText).objects as unknown as Record<
  string,
  ProjectObject
>;
const infoPlist = plist.parse(readProjectFile(APP_DIRECTORY, 'Info.plist'));
const appDelegate = readProjectFile(APP_DIRECTORY, 'AppDelegate.swift');
const podfile = readProjectFile('ios/Podfile');
const xcconfig = readProjectFile('ios/Downrange.xcconfig');

const findObjects = (isa: string) =>
  Object.values(objects).filter(object => object.isa === isa);
const getReferencePath = (id = '') => objects[id]?.path;
const getBuildPhasePaths = (isa: string) =>
  findObjects(isa)
    .flatMap(({files = []}) => files)
    .map(id => getReferencePath(objects[id]?.fileRef));

const configurations = findObjects('XCBuildConfiguration');
const getTargetSettings = (name: string) =>
  configurations.find(
    configuration =>
      configuration.name === name && configuration.buildSettings?.PRODUCT_NAME,
  )?.buildSettings;

test.each(['Debug', 'Release'])(
  '%s has the id, name and version of the app',
  name => {
    expect(getTargetSettings(name)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
      PRODUCT_NAME: APP_NAME,
      MARKETING_VERSION: PACKAGE_JSON.version,
    });
  },
);

test('starts the component that index.js registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${APP_NAME}"`);
});

test('defines every object id that the project and its scheme reference', () => {
  const scheme = readProjectFile(
    'ios/Downrange.xcodeproj/xcshareddata/xcschemes/Downrange.xcscheme',
  );

  expect(Object.keys(objects)).toEqual(
    expect.arrayContaining(
      findCaptures(projectText + scheme, /\b([0-9A-F]{24})\b/g),
    ),
  );
});

test('references only files that exist', () => {
  // CocoaPods generates the Target Support Files.
  const paths = findObjects('PBXFileReference')
    .filter(({sourceTree}) => sourceTree === '<group>')
    .map(({path = ''}) => path)
    .filter(path => !path.startsWith('Target Support Files'));

  expect(paths).toContain('Downrange/AppDelegate.swift');
  expect(
    paths.filter(path => !existsSync(getProjectPath('ios', path))),
  ).toEqual([]);
});

test('compiles the scene delegate that Info.plist names', () => {
  const [{UISceneDelegateClassName: qualifiedName}] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = qualifiedName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(getBuildPhasePaths('PBXSourcesBuildPhase')).toContain(
    `Downrange/${className}.swift`,
  );
});

test('copies the fonts, the firmware and the privacy manifest into the bundle', () => {
  expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      '../assets/fonts',
      '../assets/firmware',
      'Downrange/PrivacyInfo.xcprivacy',
    ]),
  );
});

test("registers the icon font and the theme's fonts", () => {
  expect(infoPlist.UIAppFonts).toEqual([
    ...readdirSync(getProjectPath(ICON_FONT_DIRECTORY)),
    ...Object.values(FONTS).map(font => `fonts/${font}.ttf`),
  ]);
});

test('has every image of the asset catalog', () => {
  const paths = ['AppIcon.appiconset', 'LaunchLogo.imageset'].flatMap(set =>
    JSON.parse(readProjectFile(ASSET_CATALOG, set, 'Contents.json')).images.map(
      ({filename}: {filename: string}) =>
        getProjectPath(ASSET_CATALOG, set, filename),
    ),
  );

  expect(paths).toHaveLength(3);
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('has the image and color of the launch screen', () => {
  const storyboard = readProjectFile(
    APP_DIRECTORY,
    `${infoPlist.UILaunchStoryboardName}.storyboard`,
  );
  const [imageName] = findCaptures(storyboard, /<image name="(\w+)"/g);
  const [colorName] = findCaptures(storyboard, /<namedColor name="(\w+)"/g);

  expect(XMLValidator.validate(storyboard)).toBe(true);
  expect(readdirSync(getProjectPath(ASSET_CATALOG))).toEqual(
    expect.arrayContaining([`${imageName}.imageset`, `${colorName}.colorset`]),
  );
});

test('links a handler and has a usage text for every permission that the adapters request', () => {
  const names = findCaptures(ADAPTER_SOURCE, /PERMISSIONS\.IOS\.(\w+)/g);
  const handlerSources = findCaptures(
    findCaptures(podfile, /setup_permissions\((.*)\)/g).join(),
    /'(\w+)'/g,
  )
    .map(handler =>
      readProjectFile(
        `node_modules/react-native-permissions/ios/${handler}/RNPermissionHandler${handler}.mm`,
      ),
    )
    .join();
  const usageKeys = findCaptures(
    handlerSources,
    /@"(NS\w+UsageDescription\w*)"/g,
  );

  expect(names).toContain('BLUETOOTH');
  expect(findCaptures(handlerSources, /@"ios\.permission\.(\w+)"/g)).toEqual(
    expect.arrayContaining(names),
  );
  expect(usageKeys).toContain('NSLocationWhenInUseUsageDescription');
  expect(usageKeys.filter(key => !infoPlist[key])).toEqual([]);
});

test('has a text for the purpose of precise location', () => {
  expect(
    Object.keys(infoPlist.NSLocationTemporaryUsageDescriptionDictionary),
  ).toEqual(findCaptures(ADAPTER_SOURCE, /purposeKey: '(\w+)'/g));
});

test('declares the background modes for speech, Bluetooth and location', () => {
  expect(infoPlist.UIBackgroundModes).toEqual([
    'audio',
    'bluetooth-central',
    'location',
  ]);
});

test('declares why it reads the free disk space', () => {
  const privacyManifest = plist.parse(
    readProjectFile(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'),
  );

  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    }),
  );
});

test('defines every Info.plist key that the app delegate reads', () => {
  const keys = findCaptures(appDelegate, /readInfoString\(forKey: "(\w+)"/g);

  expect(keys.map(key => infoPlist[key])).toEqual([
    '$(GOOGLE_MAPS_API_KEY)',
    '$(ENTRY_FILE)',
  ]);
});

test('takes the Maps key and the signing team from an uncommitted file', () => {
  const projectConfigurations = configurations.filter(
    ({baseConfigurationReference}) =>
      getReferencePath(baseConfigurationReference) === 'Downrange.xcconfig',
  );

  expect(projectConfigurations).toHaveLength(2);
  expect(xcconfig).toMatch(/^GOOGLE_MAPS_API_KEY =$/m);
  expect(xcconfig).toContain('#include? "Local.xcconfig"');
  expect(readProjectFile('ios/.gitignore')).toContain('Local.xcconfig');
});

test('lets only the Debug configuration change the entry file', () => {
  expect(getTargetSettings('Debug')?.ENTRY_FILE).toBe('$(DEBUG_ENTRY_FILE)');
  expect(getTargetSettings('Release')).not.toHaveProperty('ENTRY_FILE');
});

test("uses the Podfile's deployment target in every configuration", () => {
  const [version] = findCaptures(podfile, /platform :ios, '([\d.]+)'/g);

  expect(
    configurations.map(({buildSettings}) =>
      String(buildSettings?.IPHONEOS_DEPLOYMENT_TARGET),
    ),
  ).toEqual(Array(4).fill(version));
});
