const createProductionConfig = require("../app.config");

/** Has its own slug and ids, so that sample data never mixes with the production app's records. */
module.exports = (context) => {
  const config = createProductionConfig(context);
  return {
    ...config,
    slug: "nameplate-dev",
    platforms: [...config.platforms, "web"],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    web: { favicon: require.resolve("../assets/icon.png") },
  };
};
