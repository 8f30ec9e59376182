// The settings are in app.json. This only stops a build that could never reach its server.
module.exports = ({ config }) => {
  if (!/^https:\/\/\S+$/.test(process.env.EXPO_PUBLIC_FIELDPACE_URL)) {
    throw new Error("Set EXPO_PUBLIC_FIELDPACE_URL to the API's HTTPS address, such as https://fieldpace.example.com");
  }
  return config;
};
