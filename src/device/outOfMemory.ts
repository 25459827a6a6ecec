export const OUT_OF_MEMORY = 'Not enough memory for an image this large';
