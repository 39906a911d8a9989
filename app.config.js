const { createAppConfig } = require('./config/createAppConfig');

module.exports = function getReleaseConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's URL, such as https://help.example.org, got ${apiUrl}`,
    );
  }
  return createAppConfig({ projectRoot: __dirname, linkHost: new URL(apiUrl).hostname });
};
