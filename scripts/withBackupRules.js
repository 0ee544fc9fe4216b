const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

// Android stops backing an app up at 25 MB, so only the database and settings go in, never videos.
const INCLUDED = '<include domain="file" path="SQLite/"/><include domain="database" path="."/>';

const FILES = {
    backup_rules: `<full-backup-content>${INCLUDED}</full-backup-content>`,
    extraction_rules: `<data-extraction-rules><cloud-backup>${INCLUDED}</cloud-backup><device-transfer>${INCLUDED}</device-transfer></data-extraction-rules>`,
};

const writeRules = async (config) => {
    const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await fs.mkdir(folder, { recursive: true });
    for (const [name, xml] of Object.entries(FILES))
        await fs.writeFile(path.join(folder, `${name}.xml`), xml);
    return config;
};

const pointAtRules = (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/extraction_rules';
    return config;
};

module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointAtRules);
