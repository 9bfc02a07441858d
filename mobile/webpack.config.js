const { readFileSync } = require('node:fs');
const path = require('node:path');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const webpack = require('webpack');

const here = (...parts) => path.resolve(__dirname, ...parts);

/** Writes the page around the hashed scripts. html-webpack-plugin crashes this webpack's watch mode. */
function emitPage(compiler) {
  compiler.hooks.thisCompilation.tap('emitPage', compilation => {
    const stage = webpack.Compilation.PROCESS_ASSETS_STAGE_SUMMARIZE;
    compilation.hooks.processAssets.tap({ name: 'emitPage', stage }, () => {
      const read = name => readFileSync(here('public', name));
      const emit = (name, text) => compilation.emitAsset(name, new webpack.sources.RawSource(text));
      const scripts = compilation.entrypoints
        .get('main')
        .getFiles()
        .map(file => `<script defer src="/app/${file}"></script>`);
      emit(
        'index.html',
        String(read('index.html')).replace('</head>', `${scripts.join('')}</head>`),
      );
      // Not an SVG, which Chromium would draw again on the page's thread at every change of screen.
      emit('favicon.png', read('favicon.png'));
    });
  });
}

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
      parser: { javascript: { exportsPresence: development ? 'warn' : 'error' } },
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
      // webpack's own minifier gave two variables one name, which stopped the outbox.
      minimizer: [new MinimizerPlugin({ minify: MinimizerPlugin.esbuildMinify })],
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
      emitPage,
    ],
    stats: 'errors-warnings',
  };
};
