import * as Linking from 'expo-linking';

/**
 * Opens `url` in another app. Resolves to false if no installed app handles its scheme, which
 * must be listed under `LSApplicationQueriesSchemes` in app.config.ts.
 */
export async function openAppLink(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // iOS also rejects when the user cancels its prompt to call or to open the app.
    return Linking.canOpenURL(url).catch(() => false);
  }
}
