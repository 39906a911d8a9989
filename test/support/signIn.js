import { t } from 'i18next';

import { createFakeAuthServer } from '../../dev/fakes/authServer';
import { buildCurrentUser } from './factories';
import { enterText, pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Routes the sign-in calls to a fake auth server. Returns the array of codes that it logs. */
export function connectAuthServer(api, user) {
  const loggedCodes = [];
  const logger = { info: (message) => loggedCodes.push(message.match(/^\d{6}/)[0]) };
  const authServer = createFakeAuthServer({ user, logger });

  api.onPost('/auth/request-code').reply(({ data }) => authServer.requestCode(JSON.parse(data)));
  api.onPost('/auth/verify').reply(({ data }) => authServer.verifyCode(JSON.parse(data)));
  return loggedCodes;
}

export async function renderSignIn({ user = buildCurrentUser(), ...options } = {}) {
  const app = await renderApp({ user, isSignedIn: false, ...options });
  return { ...app, loggedCodes: connectAuthServer(app.api, user) };
}

export async function submitPhoneNumber(text = '050-234-5678') {
  await enterText(t('signIn.phoneLabel'), text);
  await pressButton(t('signIn.sendCode'));
}

export function enterCode(text) {
  return enterText(t('verification.codeLabel'), text);
}
