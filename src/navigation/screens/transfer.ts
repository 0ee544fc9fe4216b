import { BackupScreen } from '@src/screens/Backup/BackupScreen';
import { ImportScreen } from '@src/screens/Import/ImportScreen';
import { ShareScreen } from '@src/screens/Share/ShareScreen';
import type { FeatureScreens } from './featureScreens';

export const transferScreens: FeatureScreens = {
    stack: { Share: () => ShareScreen, Import: () => ImportScreen, Backup: () => BackupScreen },
};
