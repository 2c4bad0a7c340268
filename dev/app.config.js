const { expo } = require("../app.json");

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { favicon: require.resolve("../assets/icon.png") },
  extra: { apiUrl: process.env.HOMETIME_API_URL },
};
