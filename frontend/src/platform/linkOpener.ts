import { Linking } from 'react-native';

export interface LinkOpener {
  /** Resolves to false when no app opens url, such as a `tel:` link on a tablet. */
  openUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export const linkOpener: LinkOpener = {
  // canOpenURL is not used: it returns false for any scheme that the manifest does not declare.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};
