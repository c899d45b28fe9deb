import 'expo-router/entry';
import { onTrackedFix } from './src/device/location';
import { sharePosition } from './src/features/duty/share-position';

onTrackedFix(sharePosition);
