const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

const SWIFT_SOURCE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)`

/** Excludes the documents directory, which holds the database and the photos, from iCloud. iOS has no setting for it. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, appDelegateConfig => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'exclude-documents-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//'
    }).contents

    return appDelegateConfig
  })
}
