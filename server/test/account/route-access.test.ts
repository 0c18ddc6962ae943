import {
  createPopulatedAccount,
  type PopulatedAccount,
} from '../support/populated-account';
import { listAllRows, subtractRows } from '../support/database-rows';
import {
  callRoute,
  listRoutes,
  type RouteResponse,
} from '../support/route-walk';
import { createFollower, requestFollow } from '../support/social-fixture';
import { setUpTestServer, type TestUser } from '../support/test-server';

const WALK_TIMEOUT_MS = 180_000;
const PUBLIC_ROUTE = /^GET \/health$|^\w+ \/auth\/(code|login|refresh|social)/;

const server = setUpTestServer();
let owner: PopulatedAccount;

beforeAll(async () => {
  owner = await createPopulatedAccount(server);
});

// Pro, so that no plan limit hides a missing access check.
const createStranger = () => server.createUser({ plan: 'pro' });

async function createPendingFollower() {
  const user = await createStranger();
  await requestFollow(user, owner).expect(201);
  return user;
}

async function createRemovedFollower() {
  const user = await createFollower(server, owner);
  await owner.api.delete(`/me/followers/${user.handle}`).expect(204);
  return user;
}

async function walkRoutes(createViewer: () => Promise<Pick<TestUser, 'api'>>) {
  const reader = await createViewer();
  const responses: RouteResponse[] = [];
  for (const route of listRoutes(server)) {
    // A write can end the viewer's session or follow, so each gets a new viewer.
    const viewer = route.method === 'get' ? reader : await createViewer();
    responses.push(...(await callRoute(viewer.api, route, owner)));
  }
  return responses;
}

test('signed out, every route but sign-in and health answers 401', async () => {
  const responses = await walkRoutes(async () => ({ api: server.anonymous }));

  expect(
    responses.filter(
      ({ routeName, status }) =>
        status !== 401 && !PUBLIC_ROUTE.test(routeName),
    ),
  ).toEqual([]);
});

describe.each([
  ['a stranger', createStranger, false],
  ['a pending follower', createPendingFollower, false],
  ['an accepted follower', () => createFollower(server, owner), true],
  ['a removed follower', createRemovedFollower, false],
])('every route, called by %s', (_, createViewer, hasAccess) => {
  let responses: RouteResponse[];

  const filterReturnedTexts = (texts: string[]) =>
    texts.filter(text =>
      responses.some(response => response.text.includes(text)),
    );

  beforeAll(async () => {
    responses = await walkRoutes(createViewer);
  }, WALK_TIMEOUT_MS);

  test('passes validation at least once if it takes an id', () => {
    const untestedRoutes = listRoutes(server).filter(
      ({ name, path }) =>
        path.includes('{') &&
        !responses.some(
          ({ routeName, status }) => routeName === name && status !== 400,
        ),
    );

    expect(untestedRoutes).toEqual([]);
  });

  test('answers with no server error', () => {
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });

  test('reveals no address, cost or note', () => {
    expect(filterReturnedTexts(owner.ownerOnlyTexts)).toEqual([]);
  });

  test(`${hasAccess ? 'shows' : 'hides'} the post and the vault value`, () => {
    expect(filterReturnedTexts(owner.followerOnlyTexts)).toEqual(
      hasAccess ? owner.followerOnlyTexts : [],
    );
  });

  test(`${hasAccess ? 'shows' : 'hides'} the images`, () => {
    expect(responses.some(({ type }) => type === 'image/jpeg')).toBe(hasAccess);
  });

  test('changes no row of the owner', async () => {
    expect(subtractRows(owner.rows, await listAllRows(server))).toEqual([]);
  });
});
