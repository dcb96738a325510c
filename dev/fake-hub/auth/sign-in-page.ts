/** The page at /auth/authorize. Like the real one, it runs the login flow and then redirects with the code. */
export const SIGN_IN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Home Assistant</title>
<style>
  form { display: grid; gap: 16px; max-width: 320px; margin: 64px auto; font: 16px system-ui }
  label { display: grid; gap: 4px }
  input, button { padding: 12px; font: inherit }
</style>
<form>
  <h1>Fake hub</h1>
  <label>Username <input name="username" autocapitalize="none" required></label>
  <label>Password <input name="password" type="password" required></label>
  <button>Log in</button>
  <p role="alert"></p>
</form>
<script>
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const postJson = async (path, body) => (await fetch(path, { method: 'POST', body: JSON.stringify(body) })).json();
  document.forms[0].onsubmit = async (event) => {
    event.preventDefault();
    const { client_id, redirect_uri, code_challenge, code_challenge_method, state } = query;
    const handler = ['homeassistant', null];
    const flow = await postJson('/auth/login_flow', { client_id, redirect_uri, handler, code_challenge, code_challenge_method });
    const credentials = Object.fromEntries(new FormData(event.target));
    const step = flow.flow_id ? await postJson('/auth/login_flow/' + flow.flow_id, { client_id, ...credentials }) : flow;
    if (step.type !== 'create_entry') {
      document.querySelector('[role=alert]').textContent = step.message ?? 'Invalid username or password';
      return;
    }
    const redirectUrl = new URL(redirect_uri);
    redirectUrl.searchParams.set('code', step.result);
    if (state) redirectUrl.searchParams.set('state', state);
    location.assign(redirectUrl);
  };
</script>
</html>`;
