module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  // Leaves Paper's unused components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
