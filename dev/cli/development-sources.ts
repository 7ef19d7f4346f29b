import {relative, sep} from 'node:path';

const DEVELOPMENT_PATH =
  /^dev\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;

/** Returns the project-relative paths of the sources that a release bundle must not contain. */
export function findDevelopmentSources(
  sourcePaths: string[],
  projectDirectory: string,
): string[] {
  return sourcePaths
    .map(path => relative(projectDirectory, path).replaceAll(sep, '/'))
    .filter(path => DEVELOPMENT_PATH.test(path));
}
