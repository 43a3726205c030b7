module.exports = {
    presets: ['babel-preset-expo'],
    // Both plugins rewrite imports so that a release bundle holds only what is in use. The state picker's library imports lodash.
    env: {
        production: { plugins: ['react-native-paper/babel', ['transform-imports', { lodash: { transform: 'lodash/${member}' } }]] },
    },
};
