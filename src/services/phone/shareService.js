import { Platform } from 'react-native';
import Share from 'react-native-share';

async function openShareSheet(options) {
  await Share.open({ ...options, failOnCancel: false });
}

function shareText(message) {
  return openShareSheet({ message });
}

function shareFile({ fileName, mimeType, base64Content }) {
  const platformOptions = Platform.select({
    ios: { filename: fileName },
    android: {
      // The Android module appends the extension of mimeType.
      filename: fileName.replace(/\.[^.]+$/, ''),
      // The library's FileProvider exposes the internal cache directory, but not the external one.
      useInternalStorage: true,
      showAppsToView: true,
    },
  });
  return openShareSheet({
    url: `data:${mimeType};base64,${base64Content}`,
    type: mimeType,
    ...platformOptions,
  });
}

export const shareService = { shareText, shareFile };
