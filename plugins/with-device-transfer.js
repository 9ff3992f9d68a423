const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'data_extraction_rules';

/*
 * The database and the images are under `file`, and the interface preferences under `database`.
 * `sharedpref` stays behind: it holds the API key, which no other device could decrypt.
 */
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const resources = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  await fs.mkdir(path.join(resources, 'xml'), { recursive: true });
  await fs.writeFile(path.join(resources, 'xml', `${NAME}.xml`), RULES);
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
  return config;
}

/** Keeps the notebook out of Android's cloud backup, and lets it move to a new device. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
