module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, so `import()` must become `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  // A test then loads only the modules that it uses, not every screen of the app.
  overrides: [
    {
      include: '../src',
      exclude: /\.test\.tsx?$/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
