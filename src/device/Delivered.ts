/** Where files went: to Photos, to the Share sheet, or to a browser's downloads. */
export type Delivered = 'saved' | 'shared' | 'downloaded';
