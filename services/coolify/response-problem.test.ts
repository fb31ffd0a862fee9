import {
  createCaseResponse,
  createRecordingClient,
  readSample,
} from '@/test/support/coolify-responses';
import type { HttpResponse } from '@/types/adapters/network';

const KINDS_BY_CASE = {
  unauthenticated: 'tokenRejected',
  token_owner_left_team: 'tokenRejected',
  token_without_team: 'tokenRejected',
  api_disabled: 'apiDisabled',
  api_disabled_success_true: 'apiDisabled',
  ip_not_allowed: 'ipNotAllowed',
  ip_not_allowed_success_true: 'ipNotAllowed',
  missing_ability: 'missingAbility',
  member_with_write_token: 'tokenExceedsRole',
  member_with_deploy_token: 'tokenExceedsRole',
  token_exceeds_owner_access: 'tokenExceedsRole',
  scoped_token_denied: 'forbidden',
  policy_denied: 'forbidden',
  route_not_found: 'unsupportedRoute',
  deployment_not_found: 'notFound',
  post_required: 'rejected',
  take_zero: 'rejected',
  rate_limited: 'rateLimited',
  too_many_failures: 'rateLimited',
  application_not_running: 'rejected',
};

function listHosts(response: HttpResponse) {
  return createRecordingClient(() => response).client.listHosts();
}

function getVersion(response: HttpResponse) {
  return createRecordingClient(() => response).client.getVersion();
}

describe("Coolify's refusals", () => {
  it.each(Object.entries(KINDS_BY_CASE))('reports %s as %s', async (caseName, kind) => {
    const response = createCaseResponse('errors.json', caseName);

    await expect(listHosts(response)).rejects.toMatchObject({ kind });
  });

  it('are all covered', () => {
    expect(Object.keys(KINDS_BY_CASE)).toEqual(Object.keys(readSample('errors.json')));
  });

  it('names the missing ability', async () => {
    const response = createCaseResponse('errors.json', 'missing_ability');

    await expect(listHosts(response)).rejects.toMatchObject({ ability: 'deploy' });
  });

  it.each([
    ['read', 'tokenCannotRead'],
    ['read:sensitive', 'missingAbility'],
  ])('reports a missing %s ability as %s', async (ability, kind) => {
    const body = { message: `Missing required permissions: ${ability}` };

    await expect(listHosts(Response.json(body, { status: 403 }))).rejects.toMatchObject({ kind });
  });
});

describe('redirects', () => {
  it.each([
    ['loginProxy', 'https://team.cloudflareaccess.com/cdn-cgi/access/login/coolify.example.com'],
    ['loginProxy', 'https://id.example.com/?rd=https%3A%2F%2Fcoolify.example.com%2Fapi%2Fv1'],
    ['loginProxy', '/outpost.goauthentik.io/start?rd=%2Fapi%2Fv1%2Fservers'],
    ['loginProxy', '/oauth2/sign_in'],
    ['redirect', 'https://author.example.com/api/v1/servers'],
    ['redirect', 'https://www.example.com/api/v1/deployments/dsso1'],
    ['redirect', 'http://coolify.example.com/api/v1/servers'],
    ['redirect', ''],
  ])('reports %s for the location %p', async (kind, location) => {
    const response = new Response(null, { status: 302, headers: { location } });

    await expect(listHosts(response)).rejects.toMatchObject({ kind });
  });

  it("reports a browser's opaque redirect", async () => {
    const response = {
      status: 0,
      type: 'opaqueredirect',
      headers: new Headers(),
      text: async () => '',
    };

    await expect(listHosts(response)).rejects.toMatchObject({ kind: 'redirect' });
  });
});

describe('responses that are not from Coolify', () => {
  it.each([
    ['loginProxy', 401, '401 Unauthorized'],
    ['loginProxy', 401, '{}'],
    ['loginProxy', 401, '{"status":"KO","message":"Authentication failed."}'],
    ['loginProxy', 403, '{"message":"Forbidden.","status_code":403,"ray_id":"8f1"}'],
    ['loginProxy', 403, '<html><title>Error - Cloudflare Access</title></html>'],
    ['loginProxy', 200, '<html><form><input type="password"></form></html>'],
    ['loginProxy', 200, '<html><title>authentik</title></html>'],
    ['notCoolify', 200, '<html><h1>Welcome to nginx!</h1></html>'],
    ['notCoolify', 404, '404 page not found'],
    ['notCoolify', 404, '{"message":"Route not found","error":"Not Found","statusCode":404}'],
    ['notCoolify', 400, '<html>Bad Request</html>'],
    ['rateLimited', 429, '<html>Too Many Requests</html>'],
    ['serverFailure', 500, '{"message":"Server Error"}'],
    ['serverFailure', 502, '<html>Bad Gateway</html>'],
    ['serverFailure', 503, 'no available server'],
    ['malformedResponse', 200, ''],
  ])('reports %s for status %i with %p, on any route', async (kind, status, text) => {
    await expect(listHosts(new Response(text, { status }))).rejects.toMatchObject({ kind });
    await expect(getVersion(new Response(text, { status }))).rejects.toMatchObject({ kind });
  });

  it.each([
    [200, '{"version":"1.22.0"}'],
    [404, '{"message":"Not Found"}'],
    [400, '{"message":"Unknown method"}'],
  ])('reports notCoolify for a version with status %i and %p', async (status, text) => {
    await expect(getVersion(new Response(text, { status }))).rejects.toMatchObject({
      kind: 'notCoolify',
    });
  });

  it('reports a truncated body as malformed', async () => {
    await expect(listHosts(new Response('[{"uuid":"s1"},{"uu'))).rejects.toMatchObject({
      kind: 'malformedResponse',
    });
  });
});
