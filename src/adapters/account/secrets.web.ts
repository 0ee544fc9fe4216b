import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStorage } from '@src/ports/account';

/** A browser has no keychain. Its local storage is at least private to the site. */
export const secrets: SecretStorage = AsyncStorage;
