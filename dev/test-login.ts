/** The address and token that the fake Coolify accepts by default. `.test` never resolves. */
export const TEST_LOGIN = {
  baseUrl: 'https://coolify.pierlight.test',
  token: '1|PierlightTestToken0123456789abcdefghijklmnopqrst',
};
