function renderPage(body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Local ID</title>
<style>
  body { max-width: 320px; margin: 48px auto; font: 16px/1.4 system-ui; }
  form { display: grid; gap: 16px; }
  [type='email'], button { box-sizing: border-box; width: 100%; padding: 12px; font: inherit; }
</style>
${body}`;
}

export const LOGIN_PAGE = renderPage(`
<h1>Local ID</h1>
<p>This development provider accepts any address.</p>
<form method="post">
  <label>E-mail address <input name="email" type="email" required autofocus></label>
  <label><input name="isVerified" type="checkbox" checked> The address is verified</label>
  <button>Continue</button>
  <button name="isDenied" formnovalidate>Cancel</button>
</form>`);

/** Passes the response to the app in a browser, which cannot receive a deep link. */
export const RETURN_PAGE = renderPage(
  `<script>opener.postMessage(location.href, '*')</script>`,
);
