import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COVER_HEIGHT, COVER_WIDTH, getCoverDrawing } from '../theme/covers/coverDrawing';

/** A decorative campus scene that fills `style`'s box, cropped at the top. */
export const Illustration = memo(function Illustration({ setting, paletteName, style }) {
    const { skyColors, paths } = getCoverDrawing(setting, paletteName);
    return (
        <LinearGradient aria-hidden colors={skyColors} style={[{ overflow: 'hidden' }, style]}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}
                preserveAspectRatio="xMidYMax slice"
            >
                {paths.map((path, index) => (
                    <Path key={index} {...path} />
                ))}
            </Svg>
        </LinearGradient>
    );
});
