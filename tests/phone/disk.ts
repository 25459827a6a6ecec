import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

export type Fault = 'cut off' | 'full';

const IS_IOS = process.env.EXPO_OS === 'ios';
const FULL_FILE = 'The file couldn’t be saved: there isn’t enough space.';
const FULL_RECORD = IS_IOS
  ? 'Failed to write value.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"'
  : 'database or disk is full (code 13 SQLITE_FULL)';

/**
 * Lets `good` changes to files and records through. After those, a disk that is "full" takes no
 * more writes, and an app that is "cut off" changes nothing more. Either leaves half a file.
 */
export const breakDisk = (fault: Fault, good: number) => {
  let changes = 0;
  const isBroken = () => ++changes > good;
  const originals = [];
  const wrap = (owner, name, behave) => {
    const original = owner[name];
    originals.push(() => (owner[name] = original));
    owner[name] = function (...values) {
      return behave.call(
        this,
        (...given) => original.apply(this, given),
        ...values,
      );
    };
  };

  wrap(File.prototype, 'write', function (write, bytes) {
    if (!isBroken()) return write(bytes);
    // The doubles write their files through here too. The picker's failure is reported everywhere.
    if (this.uri.includes('ImagePicker')) throw new Error(FULL_FILE);
    // iOS writes a converted image whole or not at all.
    if (IS_IOS && /ImageManipulator|VideoThumbnails/.test(this.uri))
      throw new Error(FULL_FILE);
    // The video compressor always notices, but on iOS does not say why.
    if (/-4000-8000-\d+\.mp4$/.test(this.uri))
      throw new Error(IS_IOS ? 'Compression Failed' : 'write failed: ENOSPC');
    if (fault === 'full' || changes === good + 1)
      write(bytes.slice(0, bytes.length >> 1));
    if (fault === 'cut off') throw new Error('Cut off');
    // Android writes what fits, and reports no error.
    if (IS_IOS) throw new Error(FULL_FILE);
  });
  wrap(File.prototype, 'copy', async (copy, target) => {
    if (!isBroken()) return copy(target);
    throw new Error(fault === 'cut off' ? 'Cut off' : FULL_FILE);
  });
  wrap(AsyncStorage, 'setItem', async (setItem, key, text) => {
    if (!isBroken()) return setItem(key, text);
    if (fault === 'cut off') throw new Error('Cut off');
    // iOS keeps what it failed to write in memory, and serves it from there.
    if (IS_IOS) await setItem(key, text);
    throw new Error(FULL_RECORD);
  });
  const room = jest
    .spyOn(Paths, 'availableDiskSpace', 'get')
    .mockImplementation(() => (changes > good ? 0 : 1e9));
  originals.push(() => room.mockRestore());
  if (fault === 'cut off')
    for (const [owner, name] of [
      [File.prototype, 'delete'],
      [Directory.prototype, 'delete'],
      [AsyncStorage, 'removeItem'],
    ])
      wrap(owner, name, (remove, ...values) => {
        if (isBroken()) throw new Error('Cut off');
        return remove(...values);
      });

  /** Returns whether the fault was ever met. */
  return () => {
    originals.forEach((restore) => restore());
    return changes > good;
  };
};
