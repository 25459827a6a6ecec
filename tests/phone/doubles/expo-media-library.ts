import { coverApp, fileAt, phone } from './phone';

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

export class Asset {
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
