import { showSheet } from './phone';

export default {
  /** The user looks at the sheet and closes it, which is an error unless turned off. */
  open: async ({ urls, failOnCancel = true }) => {
    await showSheet(urls);
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  },
};
