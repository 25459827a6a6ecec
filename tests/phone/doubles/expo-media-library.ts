import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { coverApp, fileAt, phone } from './phone';

export const AssetField = {
  MEDIA_TYPE: 'mediaType',
  CREATION_TIME: 'creationTime',
};
export const MediaType = { IMAGE: 'image', VIDEO: 'video' };
export const MediaSubtype = {
  HIGH_FRAME_RATE: 'highFrameRate',
  LIVE_PHOTO: 'livePhoto',
};

const IOS = Platform.OS === 'ios';
const idOf = ({ name }) => `${IOS ? 'ph://' : 'content://media/'}${name}`;

const kindOf = (writeOnly) => (writeOnly ? 'addPermission' : 'readPermission');

export const getPermissionsAsync = async (writeOnly = false) => {
  const state = phone[kindOf(writeOnly)];
  const granted = state === 'granted' || state === 'limited';
  return {
    status: granted ? 'granted' : state,
    granted,
    canAskAgain: state !== 'denied',
    expires: 'never',
    accessPrivileges: { granted: 'all', limited: 'limited' }[state] ?? 'none',
  };
};

export const requestPermissionsAsync = async (writeOnly = false) => {
  if (phone[kindOf(writeOnly)] === 'undetermined') {
    await coverApp();
    phone[kindOf(writeOnly)] = phone.answer;
  }
  return getPermissionsAsync(writeOnly);
};

export const presentPermissionsPicker = async () => {
  await coverApp();
  phone.library.forEach((asset) => (asset.unshared = false));
};

export class Query {
  private start = 0;
  private count = Infinity;

  within = () => this;
  orderBy = () => this;
  offset = (start: number) => Object.assign(this, { start });
  limit = (count: number) => Object.assign(this, { count });

  async exeForMetadata() {
    if (!(await getPermissionsAsync()).granted)
      throw new Error('Missing permission to read the photo library');
    return phone.library
      .filter(({ unshared }) => !unshared || phone.readPermission !== 'limited')
      .slice(this.start, this.start + this.count)
      .map((asset) => ({
        id: idOf(asset),
        filename: asset.name,
        mediaType: asset.video ? 'video' : 'image',
        duration: asset.video ? 1000 : null,
        creationTime: 1_700_000_000_000,
        modificationTime: 1_700_000_000_000,
      }));
  }
}

export class Asset {
  constructor(public id = '') {}

  private held(iosOnly = false) {
    if (iosOnly && !IOS) throw new Error('Only available on iOS');
    return phone.library.find((asset) => idOf(asset) === this.id);
  }

  getIsInCloud = async () => this.held(true).inCloud ?? false;
  getMediaSubtypes = async () => this.held(true) && [];

  async getUri() {
    const { name, buffer, inCloud } = this.held();
    if (inCloud) phone.downloads.push(name);
    const folder = new Directory('file:///DCIM');
    folder.create({ idempotent: true, intermediates: true });
    const file = new File(folder, name);
    file.write(buffer);
    return file.uri;
  }

  /** Android 10 and older neither ask nor report a failure. */
  static async delete(assets: Asset[]) {
    if (IOS || Number(Platform.Version) >= 30) {
      phone.deletePrompts++;
      await coverApp();
      if (!phone.allowsDeleting)
        throw new Error(
          IOS
            ? 'PHPhotosErrorDomain error 3072'
            : "User didn't grant write permission to requested files.",
        );
    }
    phone.library = phone.library.filter(
      (asset) => asset.locked || !assets.some(({ id }) => id === idOf(asset)),
    );
  }

  /** Takes the file's own bytes, and needs only the permission to add. */
  static async create(uri: string) {
    if (!(await getPermissionsAsync(true)).granted)
      throw new Error('Missing permission to add to the photo library');
    const file = fileAt(uri);
    if (phone.refuses?.test(file.name))
      throw new Error('PHPhotosErrorDomain error 3302');
    phone.photos.push(file);
    return new Asset();
  }
}
