const { name, slug, scheme, version, userInterfaceStyle } = require('../app.config');

// The same slug and scheme let the root project's development build open this entry.
module.exports = {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/splash-icon.png' },
};
