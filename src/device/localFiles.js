import {
  CachesDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as newId } from 'uuid';

const FILE_SCHEME = 'file://';

// On Android, other apps can be handed a file only from the cache.
const OUTGOING_FOLDER = `${CachesDirectoryPath}/outgoing`;

// A folder for each file, so that two reports with one name never replace each other.
export async function reserveOutgoingFile(wantedName, mimeType) {
  const name = wantedName.replace(/[/\\]/g, '-');
  const folder = `${OUTGOING_FOLDER}/${newId()}`;
  await mkdir(folder);
  return { name, mimeType, path: `${folder}/${name}` };
}

export function clearOutgoingFiles() {
  return removeFile(OUTGOING_FOLDER);
}

// unlink rejects when the file is already gone.
export function removeFile(path) {
  return unlink(path).catch(() => {});
}

export function isFileUrl(url) {
  return url.startsWith(FILE_SCHEME);
}

export function toFileUrl(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toPath(fileUrl) {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}
