export class MissingImage extends Error {
  constructor() {
    super("An image of this project is missing from the app's storage.");
  }
}
