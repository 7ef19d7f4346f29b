import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies, version} from '../package.json';
import {getSampleDirectory} from '../services/storage/paths';
import {DARK_THEME} from '../stylesheets/themes';
import {FONTS} from '../stylesheets/typography';

const PROJECT_DIRECTORY = join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';

function readProjectFile(path) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function findPermissions(manifest) {
  return findCaptures(manifest, /"android\.permission\.(\w+)"/g);
}

const androidManifest = readProjectFile(
  'android/app/src/main/AndroidManifest.xml',
);
const infoPlist = readProjectFile('ios/Tachline/Info.plist');
const xcodeProject = readProjectFile('ios/Tachline.xcodeproj/project.pbxproj');
const languages = readdirSync(
  join(PROJECT_DIRECTORY, 'translation/resources'),
  {withFileTypes: true},
)
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);
const fontFileNames = Object.values(FONTS)
  .map(family => `${family}.ttf`)
  .sort();

it('has a font file for each font family', () => {
  expect(readdirSync(join(PROJECT_DIRECTORY, 'assets/fonts'))).toEqual(
    expect.arrayContaining(fontFileNames),
  );
});

describe('the Android project', () => {
  it('has the package version', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  it('declares or removes each permission that a library merges in', () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(join(PROJECT_DIRECTORY, path)))
      .flatMap(path => findPermissions(readProjectFile(path)));
    expect(findPermissions(androidManifest)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it('has no undocumented permission', () => {
    const documentation = readProjectFile('docs/phone.md');
    expect(
      findPermissions(androidManifest).filter(
        name => !documentation.includes(`\`${name}\``),
      ),
    ).toEqual([]);
  });

  it('declares each translated language', () => {
    const localeConfig = readProjectFile(
      `${ANDROID_RESOURCES}/xml/locales_config.xml`,
    );
    expect(findCaptures(localeConfig, /name="(\w+)"/g).sort()).toEqual(
      languages,
    );
  });

  it.each(['backup_rules', 'data_extraction_rules'])(
    'includes the sample files in %s',
    name => {
      const sampleDirectory = getSampleDirectory({documentDirectory: ''}).slice(
        1,
      );
      expect(readProjectFile(`${ANDROID_RESOURCES}/xml/${name}.xml`)).toContain(
        `path="${sampleDirectory}"`,
      );
    },
  );

  it('launches in the brand colour', () => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/values/colors.xml`)).toContain(
      `"brand">${DARK_THEME.colors.brand}<`,
    );
  });
});

describe('the iOS project', () => {
  it('has the package version in both configurations', () => {
    expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  it('copies each font', () => {
    expect(
      findCaptures(xcodeProject, /(\S+\.ttf) in Resources \*\/,/g).sort(),
    ).toEqual(fontFileNames);
  });

  it('registers each font', () => {
    expect(findCaptures(infoPlist, /<string>(.+\.ttf)</g).sort()).toEqual(
      fontFileNames,
    );
  });

  it.each(languages)('has each usage description in %s', language => {
    const usageKeyPattern = /(NS\w+UsageDescription)/g;
    const strings = readProjectFile(
      `ios/Tachline/${language}.lproj/InfoPlist.strings`,
    );
    expect(findCaptures(strings, usageKeyPattern)).toEqual(
      findCaptures(infoPlist, usageKeyPattern),
    );
  });

  it('launches in the brand colour', () => {
    const {colors} = JSON.parse(
      readProjectFile(
        'ios/Tachline/Images.xcassets/Brand.colorset/Contents.json',
      ),
    );
    const {red, green, blue} = colors[0].color.components;
    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
      DARK_THEME.colors.brand,
    );
  });
});
