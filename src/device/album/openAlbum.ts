import { File } from 'expo-file-system';
import {
  Asset,
  AssetField,
  MediaSubtype,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';
import type { Album, AlbumEntry } from '@/device/album/Album';
import * as albumFiles from '@/device/album/albumFiles';
import { stopIfCancelled } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';

const PAGE = 1000;
/** The most that Android takes in one request. */
const DELETE_BATCH = 2000;
const ANDROID_11 = 30;
/** How iOS and Android report that the user said no. */
const DECLINED = /\b3072\b|didn't grant/;

/** Whether a scan covers files that the user picks, in place of the library. */
export const SCANS_PICKED_FILES: boolean = false;

const list: Album['list'] = async (job) => {
  // By id: a photo taken meanwhile shifts the pages, and no item may pass for its own copy.
  const entries = new Map<string, AlbumEntry>();
  for (let offset = 0; ; offset += PAGE) {
    stopIfCancelled(job);
    const page = await new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .orderBy(AssetField.CREATION_TIME)
      .offset(offset)
      .limit(PAGE)
      .exeForMetadata();
    for (const { id, filename, mediaType, duration, ...times } of page)
      entries.set(id, {
        id,
        name: filename ?? 'Unnamed',
        video: mediaType === MediaType.VIDEO,
        modified: times.modificationTime,
        taken: times.creationTime,
        duration,
      });
    if (page.length < PAGE) return [...entries.values()];
  }
};

const locate: Album['locate'] = async ({ id, name, duration }) => {
  const asset = new Asset(id);
  let variant: string | undefined;
  if (Platform.OS === 'ios') {
    // `getUri` would download a cloud item, and export a slow-motion video.
    if (await asset.getIsInCloud()) return null;
    const subtypes = await asset.getMediaSubtypes();
    if (subtypes.includes(MediaSubtype.HIGH_FRAME_RATE))
      throw new Error(`${name} is in slow motion`);
    // A trimmed video still gives its untrimmed file.
    variant = `${duration} ${subtypes.includes(MediaSubtype.LIVE_PHOTO)}`;
  }
  const uri = await asset.getUri();
  const { size } = new File(uri);
  if (!size) throw new Error(`Can't read ${name}`);
  return { uri, bytes: size, variant };
};

const remove = async (ids: string[]): Promise<void> => {
  try {
    for (let at = 0; at < ids.length; at += DELETE_BATCH)
      await Asset.delete(
        ids.slice(at, at + DELETE_BATCH).map((id) => new Asset(id)),
      );
  } catch (error) {
    if (!DECLINED.test(messageOf(error))) throw error;
  }
};

/** Asks for access if need be. Null if the user backed out. */
export const openAlbum = async (): Promise<Album | 'denied' | null> => {
  const { granted, accessPrivileges } = await requestPermissionsAsync(false, [
    'photo',
    'video',
  ]);
  const limited = accessPrivileges === 'limited';
  if (!granted && !limited) return 'denied';
  const removesUnasked =
    Platform.OS === 'android' && Platform.Version < ANDROID_11;
  return { ...albumFiles, limited, list, locate, remove, removesUnasked };
};

/** Lets the user change which photos the app sees under limited access. */
export const shareMorePhotos = (): Promise<void> => presentPermissionsPicker();
