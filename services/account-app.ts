import { openURL } from 'expo-linking';
import { getServices } from './app-services';

/** Opens the account-management app, or its website when the app is not installed. */
export async function openAccountApp(): Promise<void> {
  const { accountAppUrl, accountWebsiteUrl } = getServices().settings;
  await openURL(accountAppUrl).catch(() => openURL(accountWebsiteUrl));
}
