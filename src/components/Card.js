import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

export function Card({ isPadded = true, style, ...props }) {
    const styles = useStyles();
    return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

export function Divider() {
    return <View style={useStyles().divider} />;
}

/** A card whose children are rows with dividers between them. */
export function ListCard({ children }) {
    return (
        <Card isPadded={false}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: shadows.card },
    padded: { padding: spacing.lg, gap: spacing.md },
    divider: { height: 1, backgroundColor: colors.border, opacity: 0.7 },
}));
