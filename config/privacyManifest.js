const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "PhoneNumber",
  "PhysicalAddress",
  "OtherUserContactInfo",
  "Contacts",
  "EmailsOrTextMessages",
  "PhotosorVideos",
  "OtherUserContent",
  "PurchaseHistory",
  "UserID",
  "DeviceID",
];

// The reasons that the dependencies declare. Apple does not read them from static libraries.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ["85F4.1", "E174.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  SystemBootTime: ["35F9.1"],
  // 1C8F.1: expo-widgets shares its layout with the widget extension through the app group.
  UserDefaults: ["1C8F.1", "CA92.1"],
};

/** The contents of the iOS app's PrivacyInfo.xcprivacy. */
module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([name, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
