import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {dirname, join, resolve} from 'node:path';
import {findDevelopmentSources} from './development-sources';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function getPackageFilePath(packageName: string, relativePath: string): string {
  return join(
    dirname(require.resolve(`${packageName}/package.json`)),
    relativePath,
  );
}

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Uses the options of the Gradle and Xcode release builds, which leave minification to hermesc. */
function bundleJavaScript(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    getPackageFilePath('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${dirname(bundlePath)}`,
  ]);
}

function verifySources(bundlePath: string): void {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, PROJECT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules:\n${developmentSources.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc is unavailable (platform=${process.platform})`);
  }
  runCommand(getPackageFilePath('hermes-compiler', hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}

function main(): void {
  for (const platform of PLATFORMS) {
    const outputDirectory = join(PROJECT_DIRECTORY, 'build', platform);
    const bundlePath = join(outputDirectory, 'index.bundle');
    const bytecodePath = join(outputDirectory, 'index.hbc');
    rmSync(outputDirectory, {recursive: true, force: true});
    mkdirSync(outputDirectory, {recursive: true});

    bundleJavaScript(platform, bundlePath);
    verifySources(bundlePath);
    compileBytecode(bundlePath, bytecodePath);
    console.log(
      `build/${platform}: JavaScript ${formatFileSize(bundlePath)}, Hermes bytecode ${formatFileSize(bytecodePath)}`,
    );
  }
}

main();
