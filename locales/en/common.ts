export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Retry',
  refresh: 'Refresh',
  loading: 'Loading',
  search: 'Search',
  closeSearch: 'Close search',
  editServer: 'Edit server',
  enterToken: 'Enter token',
  linkFailed: "Couldn't open the link",
  addFavourite: 'Add {{name}} to favourites',
  removeFavourite: 'Remove {{name}} from favourites',
  demo: {
    title: 'Demo',
    message: 'Sample data, not a real server',
    exit: 'Exit',
    exitLabel: 'Exit demo',
  },
  storage: {
    readFailedTitle: "Some saved data couldn't be read",
    readFailedMessage: 'Everything else was loaded. Check your servers and settings.',
    writeFailedTitle: "Can't save to this device",
    writeFailedMessage:
      'Free up some storage. Until then, changes last only while Pierlight is open.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Pierlight ran into a problem. Your servers and settings are still saved.',
    action: 'Try again',
  },
};
