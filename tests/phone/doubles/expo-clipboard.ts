export const clipboard = { text: '' };

export const setStringAsync = async (text: string) => {
  clipboard.text = text;
  return true;
};
