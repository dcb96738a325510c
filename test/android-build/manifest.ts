import { XML } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expo-cli';
import type { AndroidProject } from './prebuild';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string>;
  children: XmlElement[];
}

/** xml2js represents an element as a string when it has neither attributes nor children. */
type ParsedElement = string | Record<string, unknown>;

function convertElement(tag: string, parsedElement: ParsedElement): XmlElement {
  if (typeof parsedElement === 'string') return { tag, attributes: {}, children: [] };
  const children = Object.entries(parsedElement).flatMap(([childTag, value]) =>
    Array.isArray(value) ? value.map((child: ParsedElement) => convertElement(childTag, child)) : [],
  );
  return { tag, attributes: (parsedElement.$ ?? {}) as Record<string, string>, children };
}

/** Returns the root element. */
export async function readXmlFile(filePath: string): Promise<XmlElement> {
  const [root] = Object.entries(await XML.parseXMLAsync(readFileSync(filePath, 'utf8')));
  if (!root) throw new Error(`${filePath} has no root element.`);
  return convertElement(root[0], root[1] as ParsedElement);
}

/** The app's manifest before Gradle merges the manifests of modules and libraries into it. */
export function readAppManifest(project: AndroidProject): Promise<XmlElement> {
  return readXmlFile(path.join(project.directory, 'app/src/main/AndroidManifest.xml'));
}

/** The manifest of `modules/<moduleName>`. */
export function readModuleManifest(moduleName: string): Promise<XmlElement> {
  return readXmlFile(path.join(PROJECT_ROOT, 'modules', moduleName, 'android/src/main/AndroidManifest.xml'));
}

/** Returns the descendants of `parent` that have `tag`, at any depth. */
export function findElements(parent: XmlElement, tag: string): XmlElement[] {
  return parent.children.flatMap((child) => [...(child.tag === tag ? [child] : []), ...findElements(child, tag)]);
}

/** Returns the only descendant with `tag` and, if given, the `android:name` `name`. */
export function getElement(parent: XmlElement, tag: string, name?: string): XmlElement {
  const matches = findElements(parent, tag).filter(({ attributes }) => !name || attributes['android:name'] === name);
  const [element] = matches;
  if (!element || matches.length > 1) throw new Error(`Expected one <${tag}> ${name ?? ''}, found ${matches.length}.`);
  return element;
}

/** Returns the `android:name` of each descendant with `tag`, except those marked `tools:node="remove"`. */
export function getElementNames(parent: XmlElement, tag: string): string[] {
  return findElements(parent, tag)
    .filter(({ attributes }) => attributes['tools:node'] !== 'remove')
    .flatMap(({ attributes }) => attributes['android:name'] ?? []);
}

export function getPermissions(manifest: XmlElement): string[] {
  return getElementNames(manifest, 'uses-permission');
}

export function getBlockedPermissions(manifest: XmlElement): string[] {
  return findElements(manifest, 'uses-permission')
    .filter(({ attributes }) => attributes['tools:node'] === 'remove')
    .flatMap(({ attributes }) => attributes['android:name'] ?? []);
}
