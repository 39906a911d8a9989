import { createFakeAuthServer } from '../../dev/fakes/authServer';
import { buildCurrentUser } from '../support/factories';

const PHONE = '+972502345678';

function createServerWithCode() {
  const logger = { info: jest.fn() };
  const authServer = createFakeAuthServer({ user: buildCurrentUser(), logger });
  authServer.requestCode({ phoneE164: PHONE });
  const [loggedMessage] = logger.info.mock.lastCall;
  return { authServer, code: loggedMessage.match(/^\d{6}/)[0] };
}

test('accepts the logged code once', () => {
  const { authServer, code } = createServerWithCode();

  const [firstStatus] = authServer.verifyCode({ phone: PHONE, code });
  const [secondStatus] = authServer.verifyCode({ phone: PHONE, code });

  expect([firstStatus, secondStatus]).toEqual([200, 400]);
});

test('refuses the code for another number', () => {
  const { authServer, code } = createServerWithCode();

  const [, body] = authServer.verifyCode({ phone: '+972521112222', code });

  expect(body.code).toBe('invalid_code');
});
