import { callApi, createPhoneNumber, getLatestCode } from './api';

/** Signs up a user who has a name and no home point, so the app opens on Location Permission. */
export async function createUserWithoutHome() {
  const phone = createPhoneNumber();
  await callApi(null, 'POST', '/auth/request-code', { phoneE164: phone });
  const code = await getLatestCode(phone);
  const { token } = await callApi(null, 'POST', '/auth/verify', { phone, code });
  return { ...(await callApi({ token }, 'PATCH', '/me', { displayName: 'Dana L.' })), token };
}
