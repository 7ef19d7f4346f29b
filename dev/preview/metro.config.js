const {readFileSync} = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

// Selects the web renderer. No app module and no device library is mapped.
const RENDERER_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(
    webContext,
    RENDERER_MODULES[moduleName] ?? moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    if (request.url.split('?')[0] !== '/') {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(readFileSync(path.join(__dirname, 'index.html')));
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {platforms: ['web'], resolveRequest},
  server: {port: Number(process.env.PORT ?? 8090), enhanceMiddleware},
});
