export interface AuthBrowser {
  /**
   * Opens `authorizationUrl` in the system browser, and resolves to the first link back into the
   * app that starts with `returnUrl`. Resolves to null if the user comes back without one.
   */
  openAuthSession(
    authorizationUrl: string,
    returnUrl: string,
  ): Promise<string | null>;
}
