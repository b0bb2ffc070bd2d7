import {existsSync, readdirSync} from 'node:fs';
import {parse} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import castArray from 'lodash/castArray';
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

type XmlElement = Record<string, string>;

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/${APP_ID.replaceAll('.', '/')}`;

const parseXml = (xml: string) =>
  new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''}).parse(
    xml,
    true,
  );

const manifestXml = readProjectFile(MAIN_DIRECTORY, 'AndroidManifest.xml');
const {manifest} = parseXml(manifestXml);
const {application} = manifest;
const buildScript = readProjectFile('android/app/build.gradle');

const declaredPermissions = (manifest['uses-permission'] as XmlElement[])
  .filter(element => element['tools:node'] !== 'remove')
  .map(element => element['android:name']?.replace('android.permission.', ''));

const resourceFiles = readdirSync(getProjectPath(RESOURCE_DIRECTORY)).flatMap(
  directory =>
    readdirSync(getProjectPath(RESOURCE_DIRECTORY, directory)).map(
      fileName => ({
        type: directory.split('-')[0],
        path: `${RESOURCE_DIRECTORY}/${directory}/${fileName}`,
      }),
    ),
);

/** Each resource as `type/name`. */
const definedResources = resourceFiles.flatMap(({type, path}) =>
  type === 'values'
    ? Object.entries(parseXml(readProjectFile(path)).resources).flatMap(
        ([tag, elements]) =>
          castArray(elements as XmlElement).map(({name}) => `${tag}/${name}`),
      )
    : [`${type}/${parse(path).name}`],
);

test('has the id, name and version of the app', () => {
  expect(buildScript).toContain(`applicationId "${APP_ID}"`);
  expect(buildScript).toContain(`versionName "${PACKAGE_JSON.version}"`);
  expect(readProjectFile(SOURCE_DIRECTORY, 'MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${APP_NAME}"`,
  );
});

test.each([application['android:name'], application.activity['android:name']])(
  'defines the manifest class %s',
  (className: string) => {
    expect(
      readProjectFile(SOURCE_DIRECTORY, `${className.slice(1)}.kt`),
    ).toContain(`package ${APP_ID}\n`);
  },
);

test('defines every resource that the manifest and other resources reference', () => {
  const xml = resourceFiles
    .filter(({path}) => path.endsWith('.xml'))
    .map(({path}) => readProjectFile(path))
    .join();
  // AppCompat provides the abc_ resources.
  const references = findCaptures(
    manifestXml + xml,
    /@((?:color|drawable|mipmap|string|style)\/(?!abc_)\w+)/g,
  );

  expect(references).toContain('mipmap/ic_launcher_monochrome');
  expect(definedResources).toEqual(expect.arrayContaining(references));
});

test("defines the foreground service's notification icon", () => {
  const [iconName] = findCaptures(ADAPTER_SOURCE, /taskIcon: {name: '(\w+)'/g);

  expect(definedResources).toContain(`drawable/${iconName}`);
});

test('declares every permission that the adapters request', () => {
  const requestedPermissions = findCaptures(
    ADAPTER_SOURCE,
    /PERMISSIONS\.ANDROID\.(\w+)/g,
  );

  expect(requestedPermissions).toContain('BLUETOOTH_SCAN');
  expect(declaredPermissions).toEqual(
    expect.arrayContaining([...requestedPermissions, 'POST_NOTIFICATIONS']),
  );
});

test('declares the foreground service with its types and their permissions', () => {
  const {service} = application;
  const classPath = service['android:name'].replaceAll('.', '/');

  expect(
    existsSync(
      getProjectPath(
        `node_modules/react-native-background-actions/android/src/main/java/${classPath}.java`,
      ),
    ),
  ).toBe(true);
  expect(service['android:foregroundServiceType']).toBe(
    'connectedDevice|location',
  );
  expect(declaredPermissions).toEqual(
    expect.arrayContaining([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'WAKE_LOCK',
    ]),
  );
});

test('makes speech engines visible to the app', () => {
  expect(manifest.queries.intent.action['android:name']).toBe(
    'android.intent.action.TTS_SERVICE',
  );
});

test("bundles the theme's fonts and the firmware directory", () => {
  const [assetDirectory = ''] = findCaptures(
    buildScript,
    /assets\.srcDirs \+= "(.+)"/g,
  );
  const listAssets = (directory: string) =>
    readdirSync(getProjectPath('android/app', assetDirectory, directory));

  expect(listAssets('fonts')).toEqual(
    expect.arrayContaining(Object.values(FONTS).map(font => `${font}.ttf`)),
  );
  expect(listAssets('firmware')).not.toHaveLength(0);
});

test('defines every BuildConfig field that the Kotlin sources read', () => {
  const source = readdirSync(getProjectPath(SOURCE_DIRECTORY))
    .map(fileName => readProjectFile(SOURCE_DIRECTORY, fileName))
    .join();

  expect(
    findCaptures(buildScript, /buildConfigField "\w+", "(\w+)"/g).sort(),
  ).toEqual(findCaptures(source, /BuildConfig\.(\w+)/g).sort());
});

test('takes the Maps key and the release signing from uncommitted properties', () => {
  expect(application['meta-data']['android:value']).toBe('${googleMapsApiKey}');
  expect(buildScript).toContain('manifestPlaceholders["googleMapsApiKey"]');
  expect(buildScript).toContain(
    'signingConfig signingConfigs.findByName("release")',
  );
  expect(readProjectFile('android/gradle.properties')).not.toContain(
    'DOWNRANGE_',
  );
});

test("raises AsyncStorage's 6 MB database limit under the name that the library reads", () => {
  const [propertyName] = findCaptures(
    readProjectFile(
      'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
    ),
    /newDbSize = getPropertyOfDefault\('(\w+)'/g,
  );

  expect(readProjectFile('android/gradle.properties')).toContain(
    `${propertyName}=500`,
  );
});

test('compiles the location library against the Play services version of the map', () => {
  const [mapsVersion] = findCaptures(
    readProjectFile('node_modules/react-native-maps/android/build.gradle'),
    /'googlePlayServicesLocationVersion', '([\d.]+)'/g,
  );

  expect(readProjectFile('android/build.gradle')).toContain(
    `playServicesLocationVersion = "${mapsVersion}"`,
  );
});
