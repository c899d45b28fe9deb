import 'expo-router/entry';
import { onTrackedFix } from './src/device/location';
import { prepareOfflineStart } from './src/device/offline-start';
import { sharePosition } from './src/features/duty/share-position';

onTrackedFix(sharePosition);
prepareOfflineStart().catch(console.warn);
