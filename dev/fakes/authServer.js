const RESEND_AFTER_SECONDS = 60;

function generateCode() {
  return String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
}

/**
 * An in-memory fake of the two sign-in calls, which both return `[status, body]`.
 * It prints each code with `logger.info`, and accepts it once, as a session of `user`.
 */
export function createFakeAuthServer({ user, logger }) {
  const unusedCredentials = new Set();
  let sessionCount = 0;

  return {
    requestCode({ phoneE164 }) {
      const code = generateCode();
      unusedCredentials.add(`${phoneE164}:${code}`);
      logger.info(`${code} is the sign-in code of ${phoneE164}`);
      return [200, { phoneE164, resendAfterSeconds: RESEND_AFTER_SECONDS }];
    },

    verifyCode({ phone, code }) {
      if (!unusedCredentials.delete(`${phone}:${code}`)) {
        return [400, { code: 'invalid_code', message: 'code is wrong or already used' }];
      }
      sessionCount += 1;
      return [200, { token: `fake-token-${sessionCount}`, user: { ...user, phoneE164: phone } }];
    },
  };
}
