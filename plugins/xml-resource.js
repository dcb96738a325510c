// This file is JavaScript because Expo's plugin loader resolves no `.ts` extension in a plugin's own imports.
const { AndroidConfig, withAndroidManifest, XML } = require('expo/config-plugins');
const path = require('node:path');

function withXmlResource(config, { resourceName, xml, applicationAttribute }) {
  return withAndroidManifest(config, async (mod) => {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
    await XML.writeXMLAsync({ path: path.join(resourceDirectory, 'xml', `${resourceName}.xml`), xml });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$[applicationAttribute] = `@xml/${resourceName}`;
    return mod;
  });
}

module.exports = { withXmlResource };
