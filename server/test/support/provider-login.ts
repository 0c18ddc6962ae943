import supertest from 'supertest';

/** Acts as the system browser at the local provider. Returns its redirect to the server. */
export async function submitLoginForm(
  authorizationUrl: string,
  loginForm: Record<string, string>,
) {
  const { origin } = new URL(authorizationUrl);
  const browser = supertest.agent(origin);
  const toPath = (url: string) => url.replace(origin, '');
  const toLogin = await browser.get(toPath(authorizationUrl));
  const toResume = await browser
    .post(toPath(toLogin.headers.location))
    .type('form')
    .send(loginForm);
  const toServer = await browser.get(toPath(toResume.headers.location));
  return new URL(toServer.headers.location);
}
