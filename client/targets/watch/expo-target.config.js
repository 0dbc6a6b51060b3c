/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'watch',
  name: 'ClassroomWatch',
  displayName: app.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/generated/icon.png',
  colors: { $accent: '#FFD45E' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
});
