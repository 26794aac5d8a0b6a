module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // English stays in the code, so it needs no catalogue and is split by route with the rest.
    ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
    // jest has no `import()` of its own.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
