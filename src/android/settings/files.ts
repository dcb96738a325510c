import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { isObject } from '../../common/parse';
import type { PickedFile, TextFile } from '../../platform/settings';

/** Any type can be picked, because providers report JSON under several. Nothing is read before the size is known. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? { byteCount: asset.size ?? null, readText: () => new File(asset.uri).text() } : null;
}

export async function saveFile({ name, mimeType, text }: TextFile): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (isObject(error) && error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (!directory) return false;
  await directory.createFile(name, mimeType).write(text);
  return true;
}

/** The file stays in the cache directory, since the receiving app can read it after the chooser has closed. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}
