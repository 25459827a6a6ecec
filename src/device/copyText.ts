import { setStringAsync } from 'expo-clipboard';

export const copyText = async (text: string): Promise<void> => {
  if (!(await setStringAsync(text)))
    throw new Error("Can't copy. Select the text and copy it by hand.");
};
