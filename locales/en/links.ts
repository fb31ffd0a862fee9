export const links = {
  malformed: {
    title: "This link doesn't work",
    message: 'It may be incomplete, or meant for a newer version of Pierlight.',
  },
  unknownServer: {
    title: 'Server not found',
    message: "The link points to a server that isn't on this device. It may have been removed.",
  },
  openOverview: 'Go to Overview',
  openOnboarding: 'Set up Pierlight',
};
