import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';

export const STOP_GLYPHS = { pickup: Store, drop: House };
