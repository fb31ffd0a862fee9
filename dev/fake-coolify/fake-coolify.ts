import { SECOND_MS } from '@/constants/time';
import { createCommit } from '@/services/demo/identifiers';
import { createSimulation } from '@/services/demo/simulation';

import { TEST_LOGIN } from '../test-login';
import { createDeploymentControls, type DeploymentControls } from './controls/deployment-controls';
import { createResourceControls, type ResourceControls } from './controls/resource-controls';
import type { Fault, FaultHook } from './faults';
import { createTransport, type FakeFetch } from './transport';
import type { Ability, FakeSettings, FakeState, FakeToken, RecordedRequest } from './types';
import { hasFeature } from './versions';

const DEFAULT_SETTINGS: FakeSettings = {
  version: '4.7.13',
  isApiEnabled: true,
  isIpAllowed: true,
  rateLimit: 200,
  queueLimit: 25,
  clockOffsetMs: 0,
  falseUnhealthyMs: 20 * SECOND_MS,
  logBytes: 29_000,
  latencyMs: 0,
  accessProxyHeaders: null,
  actionDeployment: {},
};

export interface FakeCoolifyOptions extends Partial<FakeSettings> {
  baseUrl?: string;
  token?: string;
  /** The abilities of `token`. By default, those that Pierlight needs on this version. */
  abilities?: Ability[];
}

export interface FakeCoolify extends ResourceControls, DeploymentControls {
  baseUrl: string;
  token: string;
  fetch: FakeFetch;
  /** Oldest first. */
  requests: RecordedRequest[];
  clearRequests(): void;
  configure(settings: Partial<FakeSettings>): void;
  /** Returns the token. An existing `token` is replaced. */
  addToken(options?: Partial<FakeToken> & { token?: string }): string;
  revokeToken(token?: string): void;
  /** Asks `hook` before each request. Null removes it. */
  setFault(hook: FaultHook | null): void;
  /** Applies `fault` once, to the next request whose path contains `pathPart`. */
  failNextRequest(fault: Fault, pathPart?: string): void;
  /** Replaces wire fields of a resource or deployment, for values that no control produces. */
  overrideFields(target: { uuid: string }, fields: Record<string, unknown>): void;
}

function listRequiredAbilities(settings: FakeSettings): Ability[] {
  const abilities: Ability[] = ['read', 'read:sensitive', 'deploy'];
  return hasFeature(settings, 'restartWithDeployAbility') ? abilities : [...abilities, 'write'];
}

/** An in-process Coolify that starts with no resources. README.md describes its controls. */
export function createFakeCoolify(options: FakeCoolifyOptions = {}): FakeCoolify {
  const { baseUrl = TEST_LOGIN.baseUrl, token = TEST_LOGIN.token, abilities, ...initial } = options;
  const settings = { ...DEFAULT_SETTINGS };
  const state: FakeState = {
    baseUrl,
    settings,
    simulation: createSimulation(baseUrl),
    tokens: new Map(),
    runtimeLogs: new Map(),
    containerStatuses: new Map(),
    fieldOverrides: new Map(),
  };
  const requests: RecordedRequest[] = [];
  const oneTimeFaults: { fault: Fault; pathPart: string }[] = [];
  let faultHook: FaultHook | null = null;
  let tokenCount = 0;

  const findFault: FaultHook = (request) => {
    const index = oneTimeFaults.findIndex(({ pathPart }) => request.path.includes(pathPart));
    return index === -1 ? faultHook?.(request) : oneTimeFaults.splice(index, 1)[0]?.fault;
  };

  const fake: FakeCoolify = {
    ...createResourceControls(state),
    ...createDeploymentControls(state),
    baseUrl,
    token,
    fetch: createTransport(state, requests, findFault),
    requests,
    clearRequests() {
      requests.length = 0;
    },
    configure(changes) {
      const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
      Object.assign(settings, Object.fromEntries(definedChanges));
      state.simulation.clockOffsetMs = settings.clockOffsetMs;
    },
    addToken({ token: givenToken, ...properties } = {}) {
      tokenCount += 1;
      // Coolify's format: an integer, a bar and 48 alphanumeric characters.
      const value = givenToken ?? `${tokenCount}|FakeOnly${createCommit(`token/${tokenCount}`)}`;
      state.tokens.set(value, {
        ...properties,
        abilities: properties.abilities ?? listRequiredAbilities(settings),
        userId: properties.userId ?? 0,
      });
      return value;
    },
    revokeToken(revokedToken = token) {
      state.tokens.delete(revokedToken);
    },
    setFault(hook) {
      faultHook = hook;
    },
    failNextRequest(fault, pathPart = '') {
      oneTimeFaults.push({ fault, pathPart });
    },
    overrideFields({ uuid }, fields) {
      state.fieldOverrides.set(uuid, fields);
    },
  };
  fake.configure(initial);
  fake.addToken({ token, abilities });
  return fake;
}
