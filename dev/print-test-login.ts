import { TEST_LOGIN } from './test-login';

console.log(`
Choose "Add server" and enter this login to use the fake Coolify:

  Address    ${TEST_LOGIN.baseUrl}
  API token  ${TEST_LOGIN.token}
`);
