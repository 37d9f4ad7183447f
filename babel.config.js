// Read by Jest. Metro applies the same preset to mobile/ and dev/ by default.
module.exports = { presets: ["babel-preset-expo"] };
