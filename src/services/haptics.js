import {trigger} from 'react-native-haptic-feedback';

export const createHapticsService = () => ({
  triggerImpact: async () => trigger('impactMedium'),
});
