import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getPhotoScale } from '@/domain/files/photoSize';

import { type FileService, type LocalFile, PermissionDeniedError } from '../types';

const JPEG_QUALITY = 0.85;
const downloadDirectory = new Directory(Paths.cache, 'downloads');
const retainedDownloadDirectory = new Directory(Paths.document, 'downloads');
const queueDirectory = new Directory(Paths.document, 'queue');

async function downsizePhoto(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  const scale = getPhotoScale(asset);
  if (scale < 1) {
    context.resize({ width: Math.round(asset.width * scale) });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  // The original may be HEIC or PNG, and other apps identify a shared file by its extension.
  const name = `${(asset.fileName ?? 'photo').replace(/\.\w+$/, '')}.jpg`;
  return { uri, name, mime: 'image/jpeg', size: new File(uri).size };
}

/** Decodes one photo at a time, since several camera-sized bitmaps can exhaust memory. */
async function downsizePhotos(result: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  for (const asset of result.assets ?? []) {
    photos.push(await downsizePhoto(asset));
  }
  return photos;
}

/** iOS moves the app's container on update, so a retained file is found again by its name. */
function locateFile({ uri }: LocalFile): File {
  const retainedFile = new File(queueDirectory, Paths.basename(uri));
  return retainedFile.exists ? retainedFile : new File(uri);
}

export const files: FileService = {
  // The system photo picker needs no permission.
  async pickPhotos(maxCount) {
    return downsizePhotos(
      await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    );
  },

  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      throw new PermissionDeniedError('Camera permission was not granted');
    }
    return downsizePhotos(await ImagePicker.launchCameraAsync());
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mime: mimeType ?? 'application/octet-stream',
      size: new File(uri).size,
    }));
  },

  async createUploadPart(file) {
    const source = locateFile(file);
    // Otherwise the upload would fail as a network error, and the offline queue retry it for ever.
    if (!source.exists) {
      throw new Error('The file to upload no longer exists');
    }
    // React Native's FormData streams a part of this shape from disk.
    return { uri: source.uri, name: file.name, type: file.mime } as unknown as Blob;
  },

  async retainFile(file) {
    queueDirectory.create({ idempotent: true });
    const retainedFile = new File(queueDirectory, randomUUID());
    await new File(file.uri).copy(retainedFile);
    return { ...file, uri: retainedFile.uri };
  },

  async releaseFile(file) {
    const retainedFile = locateFile(file);
    if (retainedFile.exists) {
      retainedFile.delete();
    }
  },

  async downloadFile({ url, headers, cacheKey, name, isRetained }) {
    const parentDirectory = isRetained ? retainedDownloadDirectory : downloadDirectory;
    const directory = new Directory(parentDirectory, cacheKey);
    // File names are limited to 255 bytes, and the end of the name has the extension.
    const file = new File(directory, name.replace(/[\\/:*?"<>|#%[\]^]/g, '_').slice(-80));
    if (!file.exists) {
      directory.create({ intermediates: true, idempotent: true });
      // Downloads to a temporary file, so that a partial download is never read as complete.
      const partialFile = new File(directory, `${randomUUID()}.part`);
      await File.downloadFileAsync(url, partialFile, { headers });
      await partialFile.move(file);
    }
    return file.uri;
  },

  async clearDownloads() {
    [downloadDirectory, retainedDownloadDirectory]
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
