export const desktop = {
  menu: {
    open: 'Open Pierlight',
    refresh: 'Refresh',
    settings: 'Settings…',
    quit: 'Quit Pierlight',
    cut: 'Cut',
    copy: 'Copy',
    paste: 'Paste',
    selectAll: 'Select All',
  },
  tooltip: {
    noServer: 'No server added yet',
    server: '{{name}}: {{status}}',
    moreServers_one: 'and {{count}} more server',
    moreServers_other: 'and {{count}} more servers',
  },
  refreshed: '{{name}} is up to date',
  loginItemFailed: {
    title: "Couldn't change launch at login",
    message: "Add or remove Pierlight in your system's list of login items.",
  },
  keychainUnavailable:
    'Unlock your keychain and allow Pierlight to use it, then restart Pierlight. Linux needs GNOME Keyring or KWallet.',
};
