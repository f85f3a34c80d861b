<!doctype html>
<!-- The login function fills in the two placeholders. The script fills in each data-text element. -->
<html lang="%LANGUAGE%" data-api-key="%API_KEY%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="robots" content="noindex" />
    <title data-text="appName">Doran</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="?asset=style.css" />
    <script src="?asset=index.js" defer></script>
  </head>
  <body>
    <main hidden>
      <header>
        <svg width="56" height="56" aria-hidden="true">
          <path id="logo-bubble" />
          <path id="logo-bars" stroke-linecap="round" />
        </svg>
        <h1 tabindex="-1" data-text="title"></h1>
        <p data-text="subtitle"></p>
      </header>

      <nav data-views="signIn createAccount">
        <a href="#signIn" data-text="signInTab"></a>
        <a href="#createAccount" data-text="createAccountTab"></a>
      </nav>

      <form novalidate data-views="signIn createAccount resetPassword">
        <div class="field">
          <label for="email" data-text="email"></label>
          <div class="input-frame">
            <input
              id="email"
              name="email"
              type="email"
              autocomplete="username"
              autocapitalize="none"
              spellcheck="false"
              placeholder="you@example.com"
              aria-describedby="email-error"
              required
            />
          </div>
          <p id="email-error" class="error" role="alert"></p>
        </div>

        <div class="field" data-views="signIn createAccount">
          <label for="password" data-text="password"></label>
          <div class="input-frame">
            <input
              id="password"
              name="password"
              type="password"
              autocapitalize="none"
              spellcheck="false"
              aria-describedby="password-error"
              required
            />
            <button id="password-toggle" type="button" data-text="passwordToggle"></button>
          </div>
          <p id="password-error" class="error" role="alert"></p>
        </div>

        <p id="form-error" class="error" role="alert"></p>
        <button class="primary" type="submit" data-text="action"></button>
      </form>

      <a class="link" href="#resetPassword" data-views="signIn" data-text="forgotPassword"></a>
      <a class="link" href="#signIn" data-views="resetPassword" data-text="backToSignIn"></a>
      <a class="primary" href="#signIn" data-views="resetEmailSent" data-text="action"></a>
      <a class="primary" id="app-link" data-views="signedIn" data-text="action"></a>
    </main>
  </body>
</html>
