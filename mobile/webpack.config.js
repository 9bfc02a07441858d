const { readFileSync } = require('node:fs');
const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const here = (...parts) => path.resolve(__dirname, ...parts);

/** The browser build. `--output-path FOLDER` writes it somewhere other than dist/app. */
module.exports = (_env, { mode }) => {
  const development = mode === 'development';
  return {
    context: __dirname,
    entry: './index.web.js',
    // The default for development wraps each module in eval, which the server's CSP forbids.
    devtool: false,
    cache: {
      type: 'filesystem',
      buildDependencies: { config: [__filename, here('babel.config.js')] },
    },
    output: {
      path: here('../dist/app'),
      publicPath: '/app/',
      filename: '[name].[contenthash].js',
      assetModuleFilename: '[name].[contenthash][ext]',
      clean: true,
    },
    resolve: {
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
      alias: {
        'react-native$': 'react-native-web',
        // Optional packages that Paper and the icon set look for, and work without.
        '@react-native-vector-icons/get-image': false,
        'expo-font': false,
        '@expo/vector-icons': false,
        'react-native-vector-icons': false,
      },
    },
    module: {
      rules: [
        // React Native packages mix `require` into ES modules and leave extensions off.
        { test: /\.js$/, type: 'javascript/auto', resolve: { fullySpecified: false } },
        {
          test: /\.(js|tsx?)$/,
          exclude:
            /node_modules[\\/](?!react-native-(reanimated|worklets)[\\/]|@react-native[\\/])/,
          loader: 'babel-loader',
          options: { configFile: here('babel.config.js'), envName: 'production' },
        },
        { test: /\.(png|svg|ttf)$/, type: 'asset/resource' },
      ],
    },
    optimization: {
      splitChunks: {
        cacheGroups: { libraries: { test: /node_modules/, name: 'libraries', chunks: 'initial' } },
      },
    },
    performance: false,
    plugins: [
      new webpack.DefinePlugin({
        __DEV__: JSON.stringify(development),
        'process.env.JEST_WORKER_ID': 'undefined',
      }),
      new webpack.IgnorePlugin({ resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/ }),
      new HtmlWebpackPlugin({
        // As content, since the plugin's template compiler crashes webpack's watch mode.
        templateContent: readFileSync(here('public/index.html'), 'utf8'),
        favicon: here('public/favicon.svg'),
      }),
    ],
    stats: 'errors-warnings',
  };
};
