import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Creates the haptics service. A device without a vibrator rejects, which needs no handling. */
export function createHaptics() {
    return {
        playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
    };
}
