module.exports = (api) => ({
  // Nothing runs a worklet, so the libraries' worklets need no second copy as text.
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [
    // English stays in the code, so it needs no catalogue and is split by route with the rest.
    ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
    // jest has no `import()` of its own.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
