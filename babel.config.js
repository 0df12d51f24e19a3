module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The FormatJS polyfills use static blocks, which the preset does not compile.
  plugins: ['@babel/plugin-transform-class-static-block'],
};
