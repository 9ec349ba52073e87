import { StyleSheet, View } from 'react-native';

import { formatScore } from '../lib/format';
import { getInitials } from '../lib/schools';
import { useTheme } from '../theme/ThemeProvider';
import { pickByKey, radius } from '../theme/tokens';
import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Text } from './Text';

/** A rounded square that centers its children. */
export function Tile({ size, backgroundColor, style, ...props }) {
    return (
        <View
            style={[styles.tile, { width: size, height: size, backgroundColor }, style]}
            {...props}
        />
    );
}

export function IconTile({ icon, size = 36, isDestructive }) {
    const { colors } = useTheme();
    return (
        <Tile size={size} backgroundColor={isDestructive ? colors.errorTint : colors.accentTint}>
            <Icon name={icon} size={size * 0.52} color={isDestructive ? 'error' : 'accentText'} />
        </Tile>
    );
}

export function Monogram({ name, size = 48 }) {
    const { colors } = useTheme();
    return (
        <Tile aria-hidden size={size} backgroundColor={pickByKey(colors.monograms, name)}>
            <Text variant="heading" color="onImage" allowFontScaling={false}>
                {getInitials(name)}
            </Text>
        </Tile>
    );
}

export function describeScore(score) {
    return score === null ? 'Not rated yet' : `Overall score ${formatScore(score)}`;
}

/** The overall score on the accent. `borderColor` is the color key of the surface behind it. */
export function ScoreTile({ score, isLarge, borderColor, style }) {
    const { colors } = useTheme();
    return (
        <Tile
            accessible
            role="img"
            aria-label={describeScore(score)}
            size={isLarge ? 76 : 64}
            style={[
                styles.score,
                { borderColor: colors[borderColor], backgroundColor: colors[borderColor] },
                style,
            ]}
        >
            <AccentGradient borderRadius={radius.control} />
            <Text variant={isLarge ? 'display' : 'title'} color="onAccent" allowFontScaling={false}>
                {formatScore(score)}
            </Text>
            <Icon name={score === null ? 'star-outline' : 'star'} size={13} color="onAccent" />
        </Tile>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
    score: { borderWidth: 3, borderRadius: radius.control + 3 },
});
