/** Shows the hosted login page outside the app. */
export interface LoginBrowser {
  redirectUri: string;
  /** Resolves to the URL that the page redirected to, or to null if the user closed the page. */
  openPage(url: string): Promise<string | null>;
}
