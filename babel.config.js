module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // English stays in the code, so it needs no catalogue and is split by route with the rest.
    plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  };
};
