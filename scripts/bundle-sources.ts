import { readFileSync } from 'node:fs';
import path from 'node:path';

import { compact, uniq } from 'es-toolkit/array';

const EXPORT_DIRECTORY = 'dist';

export const NATIVE_PLATFORMS = ['ios', 'android'] as const;
export const LICENSES_PATH = 'src/screens/about/licenses.json';

type NativePlatform = (typeof NATIVE_PLATFORMS)[number];

export function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** The Hermes bytecode file that `npm run export:native` wrote for `platform`. */
export function getBundlePath(platform: NativePlatform): string {
  const { fileMetadata } = readJsonFile<{
    fileMetadata: Record<NativePlatform, { bundle: string }>;
  }>(path.join(EXPORT_DIRECTORY, 'metadata.json'));
  return path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
}

/** The path of every bundled module, relative to the repository root. */
export function listBundleSources(platform: NativePlatform): string[] {
  const { sources } = readJsonFile<{ sources: string[] }>(`${getBundlePath(platform)}.map`);
  return sources.map((source) => source.replace(/^\//, ''));
}

export function listBundledPackageDirectories(): string[] {
  const sources = NATIVE_PLATFORMS.flatMap(listBundleSources);
  return uniq(
    compact(sources.map((source) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0])),
  );
}

export function getPackageName(packageDirectory: string): string {
  return packageDirectory.replace(/^.*node_modules\//, '');
}
