// Checks the release source maps and the autolinking config in the directory given as argument.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../paths';

const PLATFORMS = ['android', 'ios'] as const;
const RELEASE_SOURCE =
  /^(src\/|node_modules\/|App\.tsx$|index\.js$|app\.json$|__prelude__$)/;
const PACKAGE_NAME = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<Platform, object | null> } | undefined
  >;
}

function readOutput<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(process.argv[2], fileName), 'utf8'));
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
  return platform === 'android'
    ? existsSync(path.join(directory, 'android'))
    : readdirSync(directory).some(fileName => fileName.endsWith('.podspec'));
}

function findProblems(platform: Platform): string[] {
  const { dependencies } = readOutput<AutolinkingConfig>('autolinking.json');
  const sources = readOutput<{ sources: string[] }>(
    `${platform}.js.map`,
  ).sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  const packageNames = new Set(
    sources.flatMap(source => PACKAGE_NAME.exec(source)?.[1] ?? []),
  );
  packageNames.delete('react-native');
  return [
    ...sources
      .filter(source => !RELEASE_SOURCE.test(source))
      .map(
        source =>
          `The ${platform} bundle contains ${source}, which is not app source.`,
      ),
    ...[...packageNames]
      .filter(
        name =>
          hasNativeCode(name, platform) &&
          !dependencies[name]?.platforms[platform],
      )
      .map(
        name =>
          `The ${platform} bundle imports ${name}, which is not autolinked.`,
      ),
  ];
}

const problems = PLATFORMS.flatMap(findProblems);
console.log(
  problems.join('\n') ||
    'Both bundles hold only app source, and every native module is autolinked.',
);
process.exitCode = problems.length > 0 ? 1 : 0;
