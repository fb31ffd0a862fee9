export const links = {
  invalid: {
    title: "This link doesn't work",
    message: 'It may be incomplete, or meant for a newer version of Pierlight.',
    action: 'Continue',
  },
};
